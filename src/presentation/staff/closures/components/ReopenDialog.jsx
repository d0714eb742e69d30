import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { deleteClosure } from '../../../../lib/staffClosures';
import { addDays, weekdayOf } from '../../../../utils/time';
import { describeDates, weekdayName, WEEKDAYS } from './closureWords';

const weekdaysIn = ({ start_date: start, end_date: end }) =>
  WEEKDAYS.map((_, index) => addDays(start, index))
    .filter((date) => date <= end)
    .map(weekdayOf);

const ReopenDialog = ({ closure, openWeekdays, onClose }) => {
  const { t } = useTranslation();
  const others = [
    ...closure.overlaps,
    ...weekdaysIn(closure)
      .filter((weekday) => !openWeekdays.includes(weekday))
      .map((weekday) => weekdayName(weekday)),
  ];
  return (
    <ConfirmDialog
      icon="lock-open-outline"
      tone="primary"
      title={t('staffRooms.closures.confirmReopen.title')}
      text={t(
        others.length > 0
          ? 'staffRooms.closures.confirmReopen.stillClosed'
          : 'staffRooms.closures.confirmReopen.text',
        { dates: describeDates(t, closure), others: others.join(', ') },
      )}
      confirmLabel={t('staffRooms.closures.reopen')}
      perform={() => deleteClosure(closure.id)}
      done={t('staffRooms.closures.reopened')}
      onClose={onClose}
    />
  );
};

export default ReopenDialog;
