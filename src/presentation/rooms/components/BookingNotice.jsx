import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';

/** Where a booking stands with cancellation: done, still possible or too late. */
const BookingNotice = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { room, date, cancel_until: until, cancel_reason: reason } = booking;

  if (booking.status === 'cancelled') {
    const number = booking.credit_note_number;
    const credit = t(number ? 'rooms.booking.credited' : 'rooms.booking.notCredited', { number });
    return (
      <Notice
        tone="neutral"
        title={t('rooms.booking.cancelledOn', { at: booking.cancelled_at })}
        text={reason ? `${t('rooms.booking.reason', { reason })}\n${credit}` : credit}
      />
    );
  }
  if (!booking.is_own || booking.is_over) return null;
  if (booking.can_cancel) {
    return (
      <Notice
        tone="success"
        icon="shield-checkmark"
        title={t('rooms.terms.freeUntil', { until })}
      />
    );
  }
  const subject = t('rooms.booking.name', { room: room.name, date });
  return (
    <Notice
      tone="warning"
      title={t('rooms.booking.tooLate')}
      text={t('rooms.booking.deadlineWas', { until })}
    >
      <Button
        variant="link"
        icon="chatbubble-outline"
        label={t('rooms.writeToTeam')}
        onPress={() => navigation.navigate('NewThread', { subject })}
      />
    </Notice>
  );
};

export default BookingNotice;
