import { sql } from '../lib/database.js';
import {
  activateFile,
  approveFile,
  draftFile,
  logMail,
  rejectFile,
  signFile,
  submitFile,
} from '../lib/domiciliation.js';
import { payInvoice } from '../lib/payments.js';
import { LOGINS } from './logins.js';
import paperContracts from './paperContracts.js';

const LONG_REASON =
  'L’extrait Kbis transmis est celui de la société mère. Merci de joindre celui de la filiale à domicilier, ainsi que le justificatif de domicile de sa présidente.';

// Each event is how many days ago it happened, what happened, and its details.
const opening = (daysAgo) => [
  [daysAgo + 4, 'draft'],
  [daysAgo + 4, 'submit'],
  [daysAgo + 2, 'approve'],
  [daysAgo + 1, 'sign'],
  [daysAgo, 'activate'],
];

const COMPANIES = [
  {
    who: 'client',
    form: 'SASU',
    number: '912345675',
    events: [
      ...opening(72),
      [70, 'pay'],
      [61, 'post', 'Greffe du tribunal de commerce'],
      [58, 'collect'],
      [41, 'job'],
      [39, 'pay'],
      [33, 'post', 'Banque', 'Chéquier'],
      [30, 'post', 'CGSS'],
      [27, 'collect'],
      [10, 'job'],
      [8, 'pay'],
      [3, 'post', 'CCI Réunion'],
      [1, 'post', 'Impôts', 'Avec avis de réception', 'registered'],
    ],
  },
  {
    who: 'client',
    name: 'Vacoa Export',
    form: 'SAS',
    number: '921310496',
    plan: 'yearly',
    events: [[2, 'draft']],
  },
  {
    who: 'longName',
    form: 'Société coopérative agricole à capital variable',
    number: '98725211100016',
    events: [
      ...opening(55),
      [50, 'pay'],
      [24, 'job'],
      [
        5,
        'post',
        'Direction de l’alimentation, de l’agriculture et de la forêt de La Réunion',
        'Échantillons à conserver au frais, rangés dans le réfrigérateur de l’accueil.',
        'parcel',
      ],
      [1, 'job'],
    ],
  },
  {
    who: 'longName',
    name: 'Distillerie des Géraniums et Vétivers des Hauts de l’Ouest',
    form: 'SAS',
    number: '929888139',
    events: [
      [9, 'draft'],
      [9, 'submit'],
      [7, 'reject', LONG_REASON],
    ],
  },
  {
    who: 'yanis',
    form: 'EURL',
    number: '96788066700019',
    plan: 'yearly',
    events: opening(0).slice(0, 3),
  },
  {
    who: 'elodie',
    name: 'Kaz à Bijoux',
    form: 'EI',
    number: '95140985300011',
    events: [
      [4, 'draft'],
      [4, 'submit'],
      [3, 'reject', 'Comme convenu au téléphone, merci de choisir la formule annuelle.'],
      [1, 'plan', 'yearly'],
      [1, 'submit'],
    ],
  },
  { who: 'samuel', form: 'SARL', number: '939588547', events: opening(0).slice(0, 4) },
  {
    who: 'samuel',
    name: 'Alizés Conseil',
    form: 'EURL',
    number: '954138004',
    events: [
      ...opening(66),
      [64, 'pay'],
      [45, 'end', 'Société dissoute à la demande de son gérant.'],
    ],
  },
];

const actsOf = (client, staff, details) => ({
  draft: () => draftFile(client, details()),
  plan: (file, plan) => client.rpc('save_domiciliation_plan', { p_file_id: file.id, p_plan: plan }),
  submit: (file) => submitFile(client, file),
  reject: (file, reason) => rejectFile(staff, file, reason),
  approve: (file) => approveFile(staff, file),
  sign: (file) => signFile(client, file),
  activate: (file) => activateFile(staff, file),
  end: (file, reason) => staff.rpc('end_domiciliation', { p_file_id: file.id, p_reason: reason }),
  // The jobs function would also send the e-mail of months gone by.
  job: (file) => sql('select advance_domiciliation($1)', [file.id]),
  pay: (file) => payInvoice(staff, file.invoices[0]),
  post: (file, sender, note, kind) => logMail(staff, file, sender, { p_note: note, p_kind: kind }),
  collect: (file) =>
    Promise.all(file.mail.map(({ id }) => staff.rpc('mark_mail_collected', { p_notice_id: id }))),
});

const dossiers = ({ people, documents }) =>
  COMPANIES.flatMap(({ who, events, ...company }) => {
    const acts = actsOf(people[who], people.staff, () => ({
      name: LOGINS[who].company_name,
      manager: LOGINS[who].full_name,
      documents: [documents[who].registration_extract, documents[who].id_card],
      ...company,
    }));
    let id;
    return events.map(([daysAgo, act, ...details]) => ({
      daysAgo,
      run: async () => {
        const file = id && (await people[who].rpc('domiciliation_file', { p_file_id: id }));
        const result = await acts[act](file, ...details);
        id ??= result.id;
      },
    }));
  });

export default (demo) => [...paperContracts(demo), ...dossiers(demo)];
