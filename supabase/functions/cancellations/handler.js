import { serveActions } from '../_shared/http.js';
import { refund, refundMany } from './refund.js';

serveActions({
  'cancel-booking': ({ bookingId, reason }, { asCaller }) =>
    asCaller('cancel_booking', { p_booking_id: bookingId, p_reason: reason }),
  'cancel-bookings': ({ bookingIds, reason }, { asCaller }) =>
    asCaller('cancel_booking_dates', { p_booking_ids: bookingIds, p_reason: reason }),
  refund,
  'refund-many': refundMany,
});
