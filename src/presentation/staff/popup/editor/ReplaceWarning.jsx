import { useTranslation } from 'react-i18next';

import Notice from '../../../../components/feedback/Notice';

const ReplaceWarning = ({ event }) => {
  const { t } = useTranslation();
  return event.total_spots > 0 && <Notice tone="warning" text={t('popup.editor.replaces')} />;
};

export default ReplaceWarning;
