import ClientScreen from '../../presentation/staff/clients/ClientScreen';
import ClientsScreen from '../../presentation/staff/clients/ClientsScreen';
import BookingsHitScreen from '../../presentation/staff/closures/BookingsHitScreen';
import ClosuresScreen from '../../presentation/staff/closures/ClosuresScreen';
import RoomEditorScreen from '../../presentation/staff/rooms/RoomEditorScreen';
import StaffRoomsScreen from '../../presentation/staff/rooms/StaffRoomsScreen';
import SettingsScreen from '../../presentation/staff/settings/SettingsScreen';

export default [
  { name: 'StaffRooms', component: StaffRoomsScreen, path: 'staff/rooms' },
  { name: 'StaffRoom', component: RoomEditorScreen, path: 'staff/room/:roomId?' },
  { name: 'StaffClosures', component: ClosuresScreen, path: 'staff/closures' },
  { name: 'StaffBookingsHit', component: BookingsHitScreen, path: 'staff/closures/bookings' },
  { name: 'StaffClients', component: ClientsScreen, path: 'staff/clients' },
  { name: 'StaffClient', component: ClientScreen, path: 'staff/clients/:userId' },
  { name: 'StaffSettings', component: SettingsScreen, path: 'staff/settings' },
];
