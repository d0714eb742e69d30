import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';

export const STANDING_TONES = {
  pending: 'warning',
  accepted: 'success',
  rejected: 'danger',
  cancelled: 'danger',
  withdrawn: 'neutral',
};

const ApplicationPill = ({ application: { standing } }) => {
  const { t } = useTranslation();
  return <StatusPill tone={STANDING_TONES[standing]} label={t(`popup.standings.${standing}`)} />;
};

export default ApplicationPill;
