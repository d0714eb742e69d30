import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';
import { STATUS_LOOKS } from './threadLooks';

const ThreadPill = ({ status }) => {
  const { t } = useTranslation();
  return <StatusPill label={t(`messages.statuses.${status}`)} tone={STATUS_LOOKS[status].tone} />;
};

export default ThreadPill;
