import { wordFor } from '../../../utils/codes';

const ICONS = { card: 'card', transfer: 'swap-horizontal', cheque: 'create' };

export const methodIcon = (method) => ICONS[method] ?? 'cash';

export const methodName = (method) => wordFor('invoices.methods', method);
