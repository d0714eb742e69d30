import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { standingOf } from './fileFacts';

const TONES = { rejected: 'danger', suspended: 'danger', leaving: 'warning', ended: 'neutral' };

/** Tells its `audience`, client or staff, why a file is rejected, suspended, leaving or ended. */
const StandingNotice = ({ file, audience }) => {
  const { t } = useTranslation();
  const standing = standingOf(file);
  if (!TONES[standing]) return null;

  const numbers = file.late_invoices.map((invoice) => invoice.number);
  return (
    <Notice
      tone={TONES[standing]}
      title={t(`domiciliation.standing.${standing}`, { day: file.ends_on })}
      text={
        standing === 'suspended'
          ? t(`domiciliation.standing.late.${audience}`, {
              count: numbers.length,
              numbers: numbers.join(', '),
            })
          : file.staff_reason
      }
    />
  );
};

export default StandingNotice;
