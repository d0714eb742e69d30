import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';

export const STATUS_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'primary',
  rejected: 'danger',
  signed: 'lagoon',
  active: 'success',
  suspended: 'danger',
  ended: 'neutral',
};

const FilePill = ({ status }) => {
  const { t } = useTranslation();
  return <StatusPill tone={STATUS_TONES[status]} label={t(`domiciliation.status.${status}`)} />;
};

export default FilePill;
