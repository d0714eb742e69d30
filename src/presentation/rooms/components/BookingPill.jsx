import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';

const TONES = { confirmed: 'success', over: 'neutral', cancelled: 'danger' };

export const standingOf = ({ status, is_over: isOver }) =>
  status === 'confirmed' && isOver ? 'over' : status;

export const bookingTone = (booking) => TONES[standingOf(booking)];

const BookingPill = ({ booking }) => {
  const { t } = useTranslation();
  return (
    <StatusPill tone={bookingTone(booking)} label={t(`rooms.standing.${standingOf(booking)}`)} />
  );
};

export default BookingPill;
