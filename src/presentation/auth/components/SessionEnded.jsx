import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';

const SessionEnded = ({ reason }) => {
  const { t } = useTranslation();
  const title = t(`auth.ended.${reason}.title`);
  useAnnouncement(title);
  return <Notice role="status" title={title} text={t(`auth.ended.${reason}.text`)} />;
};

export default SessionEnded;
