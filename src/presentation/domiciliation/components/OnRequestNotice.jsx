import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';

/** Stands in for the plans while the centre has set no price. */
const OnRequestNotice = () => {
  const { t } = useTranslation();
  return (
    <Notice
      tone="lagoon"
      icon="pricetag"
      title={t('domiciliation.welcome.onRequest')}
      text={t('domiciliation.welcome.onRequestHint')}
    />
  );
};

export default OnRequestNotice;
