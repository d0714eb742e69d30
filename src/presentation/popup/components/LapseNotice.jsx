import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useCountdown } from '../../../lib/core/useCountdown';

const LapseNotice = ({ holdEndsAt }) => {
  const { t } = useTranslation();
  return (
    useCountdown(holdEndsAt) === 0 && (
      <Notice
        tone="warning"
        title={t('popup.form.lapsed.title')}
        text={t('popup.form.lapsed.text')}
      />
    )
  );
};

export default LapseNotice;
