import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { cancelBooking } from '../../../lib/bookings';
import { useAction } from '../../../lib/core/useAction';
import { cancelConsequence } from './cancelConsequence';
import SlotSummary from './SlotSummary';

const CancelBookingDialog = ({ booking, onClose }) => {
  const { t } = useTranslation();
  const cancel = useAction(() => cancelBooking(booking.id), {
    onSuccess: () => {
      showSuccess(t('rooms.cancel.done'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="calendar-clear-outline"
      title={t('rooms.cancel.question')}
      text={cancelConsequence(booking)}
      confirmLabel={t('rooms.cancel.confirm')}
      cancelLabel={t('rooms.cancel.keep')}
      action={cancel}
      onClose={onClose}
    >
      <SlotSummary room={booking.room} date={booking.date} slot={booking.slot} />
    </ConfirmDialog>
  );
};

export default CancelBookingDialog;
