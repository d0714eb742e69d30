import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { cancelBookings } from '../../../lib/bookings';
import SlotSummary from './SlotSummary';
import { cancelConsequence } from './cancelConsequence';

const CancelBookingDialog = ({ booking, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="calendar-clear-outline"
      title={t('rooms.cancel.question')}
      text={cancelConsequence([booking])}
      confirmLabel={t('rooms.cancel.confirm')}
      cancelLabel={t('rooms.cancel.keep')}
      perform={(write) => cancelBookings([booking], undefined, write)}
      done={t('rooms.cancel.done')}
      onClose={onClose}
    >
      <SlotSummary room={booking.room} dates={[booking.date]} slot={booking.slot} />
    </ConfirmDialog>
  );
};

export default CancelBookingDialog;
