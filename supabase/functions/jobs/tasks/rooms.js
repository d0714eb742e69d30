import { asService } from '../../_shared/database.js';

export default {
  remindBookings: () => asService('remind_bookings'),
  tellSlotWatchers: () => asService('tell_slot_watchers'),
};
