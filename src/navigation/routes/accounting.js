import ExportScreen from '../../presentation/staff/accounting/ExportScreen';
import FiguresScreen from '../../presentation/staff/accounting/FiguresScreen';

export default [
  { name: 'StaffFigures', component: FiguresScreen, path: 'staff/figures' },
  { name: 'StaffExport', component: ExportScreen, path: 'staff/export' },
];
