import InvoiceScreen from '../../presentation/invoices/InvoiceScreen';
import InvoicesScreen from '../../presentation/invoices/InvoicesScreen';
import PayTogetherScreen from '../../presentation/invoices/PayTogetherScreen';
import StaffInvoicesScreen from '../../presentation/staff/billing/StaffInvoicesScreen';
import StaffNewInvoiceScreen from '../../presentation/staff/billing/StaffNewInvoiceScreen';
import StaffRefundsScreen from '../../presentation/staff/billing/StaffRefundsScreen';
import StaffRemindersScreen from '../../presentation/staff/billing/StaffRemindersScreen';

export default [
  {
    name: 'Invoices',
    component: InvoicesScreen,
    path: 'invoices',
    tab: { icon: 'receipt', badge: 'unpaid_invoices' },
  },
  { name: 'Invoice', component: InvoiceScreen, path: 'invoices/:invoiceId' },
  { name: 'PayTogether', component: PayTogetherScreen, path: 'pay' },
  { name: 'StaffInvoices', component: StaffInvoicesScreen, path: 'staff/invoices' },
  { name: 'StaffNewInvoice', component: StaffNewInvoiceScreen, path: 'staff/invoices/new' },
  { name: 'StaffRefunds', component: StaffRefundsScreen, path: 'staff/refunds' },
  { name: 'StaffReminders', component: StaffRemindersScreen, path: 'staff/reminders' },
];
