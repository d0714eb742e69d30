import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';

const TONES = { expired: 'danger', soon: 'warning', valid: 'success' };

const ExpiryPill = ({ item }) => {
  const { t } = useTranslation();
  return (
    item.expiry && (
      <StatusPill
        tone={TONES[item.expiry]}
        label={t(`documents.expiry.${item.expiry}`, { day: item.expires_on })}
      />
    )
  );
};

export default ExpiryPill;
