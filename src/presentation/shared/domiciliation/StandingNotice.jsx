import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';

const TONES = { rejected: 'danger', suspended: 'danger', ended: 'neutral' };

/** Tells its `audience`, client or staff, why a file is rejected, suspended, leaving or ended. */
const StandingNotice = ({ file, audience }) => {
  const { t } = useTranslation();
  const { status, ends_on: day } = file;
  const numbers = file.late_invoices.map((invoice) => invoice.number);
  const reason =
    status === 'suspended'
      ? t(`domiciliation.standing.late.${audience}`, {
          count: numbers.length,
          numbers: numbers.join(', '),
        })
      : file.staff_reason;

  return (
    <>
      {TONES[status] && (
        <Notice
          tone={TONES[status]}
          title={t(`domiciliation.standing.${status}`, { day })}
          text={reason}
        />
      )}
      {Boolean(day) && status !== 'ended' && (
        <Notice tone="warning" title={t('domiciliation.standing.leaving', { day })} />
      )}
    </>
  );
};

export default StandingNotice;
