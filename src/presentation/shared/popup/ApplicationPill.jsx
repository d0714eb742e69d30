import StatusPill from '../../../components/pills/StatusPill';
import { wordFor } from '../../../utils/codes';

const TONES = { pending: 'warning', accepted: 'success', rejected: 'danger', cancelled: 'danger' };

export const standingTone = (standing) => TONES[standing] ?? 'neutral';

const ApplicationPill = ({ application: { standing } }) => (
  <StatusPill tone={standingTone(standing)} label={wordFor('popup.standings', standing)} />
);

export default ApplicationPill;
