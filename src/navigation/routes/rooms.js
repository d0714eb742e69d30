import BookingChangeScreen from '../../presentation/rooms/BookingChangeScreen';
import BookingScreen from '../../presentation/rooms/BookingScreen';
import BookingsScreen from '../../presentation/rooms/BookingsScreen';
import RoomScreen from '../../presentation/rooms/RoomScreen';
import RoomsScreen from '../../presentation/rooms/RoomsScreen';
import SeriesScreen from '../../presentation/rooms/SeriesScreen';
import ExtrasScreen from '../../presentation/staff/rooms/ExtrasScreen';

export default [
  { name: 'Bookings', component: BookingsScreen, path: 'bookings', tab: { icon: 'calendar' } },
  { name: 'Booking', component: BookingScreen, path: 'bookings/:bookingId' },
  { name: 'BookingChange', component: BookingChangeScreen, path: 'bookings/:bookingId/change' },
  { name: 'Series', component: SeriesScreen, path: 'series/:seriesId' },
  { name: 'Rooms', component: RoomsScreen, path: 'rooms' },
  { name: 'Room', component: RoomScreen, path: 'rooms/:roomId' },
  { name: 'StaffExtras', component: ExtrasScreen, path: 'staff/extras' },
];
