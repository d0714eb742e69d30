import BookingScreen from '../../presentation/rooms/BookingScreen';
import BookingsScreen from '../../presentation/rooms/BookingsScreen';
import RoomScreen from '../../presentation/rooms/RoomScreen';
import RoomsScreen from '../../presentation/rooms/RoomsScreen';

export default [
  { name: 'Bookings', component: BookingsScreen, path: 'bookings', tab: { icon: 'calendar' } },
  { name: 'Booking', component: BookingScreen, path: 'bookings/:bookingId' },
  { name: 'Rooms', component: RoomsScreen, path: 'rooms' },
  { name: 'Room', component: RoomScreen, path: 'rooms/:roomId' },
];
