import InvoiceScreen from '../../presentation/invoices/InvoiceScreen';
import InvoicesScreen from '../../presentation/invoices/InvoicesScreen';
import StaffInvoicesScreen from '../../presentation/staff/billing/StaffInvoicesScreen';
import StaffNewInvoiceScreen from '../../presentation/staff/billing/StaffNewInvoiceScreen';
import StaffRefundsScreen from '../../presentation/staff/billing/StaffRefundsScreen';

export default [
  {
    name: 'Invoices',
    component: InvoicesScreen,
    path: 'invoices',
    tab: { icon: 'receipt', badge: 'unpaid_invoices' },
  },
  { name: 'Invoice', component: InvoiceScreen, path: 'invoices/:invoiceId' },
  { name: 'StaffInvoices', component: StaffInvoicesScreen, path: 'staff/invoices' },
  { name: 'StaffNewInvoice', component: StaffNewInvoiceScreen, path: 'staff/invoices/new' },
  { name: 'StaffRefunds', component: StaffRefundsScreen, path: 'staff/refunds' },
];
