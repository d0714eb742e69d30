import { dayFromToday, one, sql } from '../lib/database.js';
import { payByCard, payInvoice, recordPayment } from '../lib/payments.js';
import { withProcessor } from '../processor/index.js';

// Days are counted back from today. A line is a label, a quantity and a unit price in cents.
const INVOICES = [
  {
    who: 'client',
    lines: [['Badge d’accès et clé de casier', 1, 2500]],
    issued: 58,
    transferred: 50,
  },
  {
    who: 'client',
    lines: [
      ['Petit-déjeuner créole', 12, 850],
      ['Impressions couleur A4', 140, 35],
      ['Assistance technique, l’heure', 2, 4500],
      ['Remise fidélité', 1, -2000],
    ],
    issued: 24,
  },
  {
    who: 'client',
    lines: [['Place de parking, un mois', 1, 6000]],
    issued: 9,
    charged: 8,
    voided: [2, 'Le parking est fermé ce mois-ci pour travaux.'],
  },
  {
    who: 'longName',
    lines: [
      [
        'Privatisation de la maison et des jardins pour le lancement de la collection Vanille Bleue',
        3,
        55000,
      ],
      ['Cocktail déjeunatoire, samoussas, bouchons et jus de fruits frais', 60, 2450],
      ['Gardiennage de nuit', 3, 28000],
    ],
    issued: 30,
  },
  {
    who: 'longName',
    lines: [['Captation vidéo de la conférence de presse', 1, 125000]],
    issued: 9,
    charged: 8,
    voided: [4, 'Prestation annulée en raison de l’alerte cyclonique orange sur toute l’île.'],
  },
  {
    who: 'samuel',
    lines: [['Reliure de supports de formation', 25, 420]],
    issued: 21,
    charged: 20,
    voided: [16, 'Prestation facturée deux fois.'],
    refunded: 15,
  },
  {
    who: 'client',
    lines: [['Kakémonos pour le salon de l’artisanat', 2, 9500]],
    issued: 6,
    cheque: [4, 10000],
  },
  { who: 'client', lines: [['Atelier découverte, offert', 1, 0]], issued: 40 },
  {
    who: 'samuel',
    lines: [['Numérisation d’archives, le carton', 4, 3500]],
    issued: 26,
    cheque: [20, 15190],
    bounced: 12,
  },
  { who: 'yanis', lines: [['Permanence téléphonique, un mois', 1, 8900]], issued: 19 },
  { who: 'elodie', lines: [['Affranchissement', 18, 152]], issued: 44, transferred: 37 },
];

const PAYMENT_DAYS = 15;

const stepsOf = ({ who, lines, cheque = [], voided = [], ...days }, people) => {
  const { staff, [who]: client } = people;
  const [voidedDaysAgo, reason] = voided;
  const [chequeDaysAgo, chequeCents] = cheque;
  let invoice;
  let payment;

  const issue = async () => {
    invoice = await staff.invokeOnce('invoices', {
      action: 'issue',
      lines: lines.map(([label, qty, unitCents]) => ({ label, qty, unitCents })),
      userId: client.id,
      dueDate: await dayFromToday(PAYMENT_DAYS),
    });
  };
  const takeCheque = async () => {
    const args = { p_method: 'cheque', p_reference: `00${chequeCents}` };
    ({ payment } = await recordPayment(staff, invoice, chequeCents, args));
  };
  const bounce = () =>
    staff.rpc('reverse_payment', {
      p_payment_id: payment.id,
      p_reason: 'Chèque rejeté par la banque.',
    });
  const cancel = () => staff.invoke('invoices', { action: 'void', invoiceId: invoice.id, reason });
  const refund = async () => {
    const { id } = await one('select id from refunds where invoice_id = $1', [invoice.id]);
    await staff.invoke('cancellations', { action: 'refund', refundId: id });
  };

  return [
    { daysAgo: days.issued, run: issue },
    { daysAgo: chequeDaysAgo, run: takeCheque },
    { daysAgo: days.bounced, run: bounce },
    { daysAgo: days.transferred, run: () => payInvoice(staff, invoice) },
    { daysAgo: days.charged, run: () => withProcessor(() => payByCard(client, invoice)) },
    { daysAgo: voidedDaysAgo, run: cancel },
    { daysAgo: days.refunded, run: () => withProcessor(refund) },
  ].filter(({ daysAgo }) => daysAgo);
};

/** Everyone but Élodie pays with one charge for the rooms that they use within so many days. */
const payRooms = (people, withinDays) =>
  withProcessor(async () => {
    const invoices = await sql(
      `select id, user_id from invoices
       where kind = 'room' and status = 'unpaid' and due_date <= private.today() + $1::int and user_id <> $2`,
      [withinDays, people.elodie.id],
    );
    for (const client of Object.values(people)) {
      const theirs = invoices.filter((invoice) => invoice.user_id === client.id);
      if (theirs.length > 0) await payByCard(client, theirs);
    }
  });

export default ({ people }) => [
  ...INVOICES.flatMap((invoice) => stepsOf(invoice, people)),
  ...[35, 20, 5].map((daysAgo) => ({ daysAgo, run: () => payRooms(people, 3) })),
  { daysAgo: 1, run: () => payRooms(people, 10) },
  { daysAgo: 1, run: () => sql('select remind_overdue_invoices()') },
];
