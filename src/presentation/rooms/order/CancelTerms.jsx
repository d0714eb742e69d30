import { useTranslation } from 'react-i18next';

import IconText from '../../../components/text/IconText';
import { listDates } from '../../shared/rooms/slotWords';

/** Until when an order can be cancelled, or a warning that some of it cannot be. */
const CancelTerms = ({ order: { calendar, dates, slot } }) => {
  const { t } = useTranslation();
  const days = calendar.days.filter(({ date }) => dates.includes(date));
  const final = days.filter((day) => !day.cancel_until[slot]).map(({ date }) => date);
  const isSingle = days.length === 1;
  const warning =
    (calendar.booking?.can_cancel === false && t('rooms.terms.notRestored')) ||
    (final.length > 0 &&
      (isSingle
        ? t('rooms.terms.final')
        : t('rooms.terms.someFinal', { dates: listDates(final) })));

  return warning ? (
    <IconText icon="warning" color="warning">
      {warning}
    </IconText>
  ) : (
    <IconText icon="shield-checkmark" color="success">
      {isSingle
        ? t('rooms.terms.freeUntil', { until: days[0].cancel_until[slot] })
        : t('rooms.terms.eachFree')}
    </IconText>
  );
};

export default CancelTerms;
