import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useExportedAt } from '../../../lib/staffAccounting';

/** Warns that money dated `day` changes a month that the accountant already has. */
const ExportedMonthNotice = ({ day }) => {
  const { t } = useTranslation();
  const exportedAt = useExportedAt(day);
  if (!exportedAt) return null;
  return (
    <Notice
      tone="warning"
      aria-live="polite"
      title={t('accounting.exported.title')}
      text={t('accounting.exported.text', { day, exportedAt })}
    />
  );
};

export default ExportedMonthNotice;
