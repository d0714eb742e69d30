import StatusPill from '../../../components/pills/StatusPill';
import { wordFor } from '../../../utils/codes';
import { statusLook } from './threadLooks';

const ThreadPill = ({ status }) => (
  <StatusPill label={wordFor('messages.statuses', status)} tone={statusLook(status).tone} />
);

export default ThreadPill;
