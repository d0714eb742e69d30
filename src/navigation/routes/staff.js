import AgendaScreen from '../../presentation/staff/agenda/AgendaScreen';
import StaffInvoicesScreen from '../../presentation/staff/billing/StaffInvoicesScreen';
import StaffHomeScreen from '../../presentation/staff/home/StaffHomeScreen';
import InboxScreen from '../../presentation/staff/inbox/InboxScreen';
import MoreScreen from '../../presentation/staff/more/MoreScreen';

export default [
  {
    name: 'Staff',
    component: StaffHomeScreen,
    path: 'staff',
    tab: { icon: 'sunny', badge: 'to_review' },
  },
  {
    name: 'StaffAgenda',
    component: AgendaScreen,
    path: 'staff/agenda',
    tab: { icon: 'calendar', badge: 'on_closed_days' },
  },
  {
    name: 'StaffInbox',
    component: InboxScreen,
    path: 'staff/inbox',
    tab: { icon: 'chatbubbles', badge: 'to_answer' },
  },
  {
    name: 'StaffBilling',
    component: StaffInvoicesScreen,
    path: 'staff/billing',
    tab: { icon: 'receipt', badge: 'to_settle' },
  },
  { name: 'StaffMore', component: MoreScreen, path: 'staff/more', tab: { icon: 'grid' } },
];
