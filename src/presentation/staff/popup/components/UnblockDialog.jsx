import { unblockSpots } from '../../../../lib/staffMap';
import ActionDialog from '../../../shared/popup/ActionDialog';
import { formatLabels } from '../../../shared/popup/wording';

const UnblockDialog = ({ eventId, spots, ...dialog }) => (
  <ActionDialog
    icon="lock-open-outline"
    tone="success"
    words="popup.unblock"
    values={{ labels: formatLabels(spots) }}
    perform={() => unblockSpots(eventId, spots)}
    {...dialog}
  />
);

export default UnblockDialog;
