import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import { weeksUntil } from './orderForm';

export const SPANS = [4, 8];

/** For how many weeks an order repeats, up to the end of the booking window. */
const WeekSpans = ({ order }) => {
  const { t } = useTranslation();
  const most = weeksUntil(order.ticked[0], order.calendar.days.at(-1).date);
  const spans = [...SPANS.filter((weeks) => weeks < most), most];
  return (
    spans.length > 1 && (
      <SegmentedTabs
        options={spans.map((weeks) => ({ value: weeks, label: t('rooms.weekly.span', { weeks }) }))}
        value={order.weeks}
        onChange={order.repeat}
      />
    )
  );
};

export default WeekSpans;
