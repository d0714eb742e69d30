import { serveActions } from '../_shared/http.js';
import { refund } from './refund.js';

serveActions({
  'cancel-booking': ({ bookingId, reason }, { asCaller }) =>
    asCaller('cancel_booking', { p_booking_id: bookingId, p_reason: reason }),
  refund,
});
