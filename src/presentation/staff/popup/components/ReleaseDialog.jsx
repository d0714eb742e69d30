import { releaseClient } from '../../../../lib/staffMap';
import ActionDialog from '../../../shared/popup/ActionDialog';

/** Ends a client's `hold` or their `wait`, or takes their spot off sale with `block`. */
const ReleaseDialog = ({ eventId, client, kind, onClose }) => (
  <ActionDialog
    icon="hand-left-outline"
    tone="warning"
    words={`popup.release.${kind}`}
    values={{ name: client.full_name }}
    perform={() => releaseClient(eventId, client.id, { block: kind === 'block' })}
    onClose={onClose}
  />
);

export default ReleaseDialog;
