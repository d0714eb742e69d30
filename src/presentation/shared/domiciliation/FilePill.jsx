import StatusPill from '../../../components/pills/StatusPill';
import { wordFor } from '../../../utils/codes';

export const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'primary',
  rejected: 'danger',
  signed: 'lagoon',
  active: 'success',
  suspended: 'danger',
  ended: 'neutral',
};

const FilePill = ({ status }) => (
  <StatusPill tone={STATUS_TONES[status]} label={wordFor('domiciliation.status', status)} />
);

export default FilePill;
