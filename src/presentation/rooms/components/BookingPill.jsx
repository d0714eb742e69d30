import StatusPill from '../../../components/pills/StatusPill';
import { wordFor } from '../../../utils/codes';

const TONES = { confirmed: 'success', over: 'neutral', cancelled: 'danger' };

export const standingOf = ({ status, is_over: isOver }) =>
  status === 'confirmed' && isOver ? 'over' : status;

export const bookingTone = (booking) => TONES[standingOf(booking)] ?? 'neutral';

const BookingPill = ({ booking }) => (
  <StatusPill tone={bookingTone(booking)} label={wordFor('rooms.standing', standingOf(booking))} />
);

export default BookingPill;
