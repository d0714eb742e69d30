import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Row from '../../../components/layout/Row';
import { addToCalendar } from '../../../lib/bookingsCalendar';
import { useAction } from '../../../lib/core/useAction';

/** Adds bookings to the phone's calendar. Children share its row. */
const CalendarButton = ({ bookings, children }) => {
  const { t } = useTranslation();
  const add = useAction(() => addToCalendar(bookings.map(({ event }) => event)), {
    refresh: false,
    done: (isAdded) => isAdded && t('rooms.booking.addedToCalendar'),
  });
  return (
    <>
      <ErrorNotice error={add.error} />
      <Row wrap gap="sm">
        <Button
          small
          fill
          variant="secondary"
          label={t('rooms.booking.addToCalendar')}
          busy={add.busy}
          onPress={add.run}
        />
        {children}
      </Row>
    </>
  );
};

export default CalendarButton;
