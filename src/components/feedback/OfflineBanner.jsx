import { useTranslation } from 'react-i18next';

import { useOnline } from '../../lib/core/connection';
import Banner from './Banner';

const OfflineBanner = () => {
  const { t } = useTranslation();
  return (
    !useOnline() && (
      <Banner
        icon="cloud-offline"
        title={t('common.offline.title')}
        text={t('common.offline.banner')}
      />
    )
  );
};

export default OfflineBanner;
