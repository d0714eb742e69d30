import AccountScreen from '../../presentation/account/AccountScreen';
import YourDataScreen from '../../presentation/account/YourDataScreen';

export default [
  { name: 'Account', component: AccountScreen, path: 'account', tab: { icon: 'person' } },
  { name: 'YourData', component: YourDataScreen, path: 'account/data' },
];
