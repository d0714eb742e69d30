import AccountScreen from '../../presentation/account/AccountScreen';
import DeleteAccountScreen from '../../presentation/account/DeleteAccountScreen';
import YourDataScreen from '../../presentation/account/YourDataScreen';

export default [
  { name: 'Account', component: AccountScreen, path: 'account', tab: { icon: 'person' } },
  { name: 'YourData', component: YourDataScreen, path: 'account/data' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'account/delete' },
];
