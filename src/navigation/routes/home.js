import HomeScreen from '../../presentation/home/HomeScreen';
import StaffHomeScreen from '../../presentation/staff/home/StaffHomeScreen';

export default [
  { name: 'Home', component: HomeScreen, path: '', tab: { icon: 'home' } },
  { name: 'Staff', component: StaffHomeScreen, path: 'staff' },
];
