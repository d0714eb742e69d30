import { dayFromToday } from '../lib/database.js';

const CALLERS = [
  {
    full_name: 'Firmin Lebon',
    email: 'firmin@varangue.test',
    phone: '+262692604512',
    company_name: 'Confitures du Tévelave',
    billing_address: '12 route du Tévelave\n97425 Les Avirons',
  },
  { full_name: 'Huguette Nativel', phone: '+262262413078' },
];

/** Two clients who only ever phone the desk, and have no login. */
export default ({ people: { staff } }) =>
  CALLERS.map((details) => ({
    daysAgo: 2,
    run: async () => {
      const { id } = await staff.rpcOnce('add_client', { p_details: details });
      await staff.invokeOnce('invoices', {
        action: 'issue',
        userId: id,
        lines: [{ label: 'Impressions couleur', qty: 40, unitCents: 35 }],
        dueDate: await dayFromToday(30),
      });
    },
  }));
