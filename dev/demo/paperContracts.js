import { dayFromToday, one, sql } from '../lib/database.js';
import { logMail, sampleSiren, uploadContract } from '../lib/domiciliation.js';
import { samplePicture } from '../lib/samples.js';
import { LOGINS } from './logins.js';

const IMPORTED_DAYS_AGO = 110;

// Company, legal form, manager, e-mail, yearly price, and the days that it had run when imported.
const COMPANIES = [
  ['Bichique Conseil', 'SARL', 'Jérôme Boyer', null, 33000, 1150],
  ['Cœur Créole', 'SAS', 'Loïc Técher', 'loic@varangue.test', 36000, 800],
  ['Cardinal Immobilier', 'SCI', 'Maëva Lebon', 'maeva@varangue.test', 30000, 1570],
  ['L’Îlet Vert', 'SARL', 'Anaïs Rivière', 'anais@varangue.test', 35000, 430],
  ['Payet Fils & Cie', 'EURL', 'Anaïs Rivière', 'anais@varangue.test', 39000, 60],
  ['Perles de Bourbon', 'EI', LOGINS.elodie.full_name, LOGINS.elodie.email, 33000, 900],
  ['Tec-Tec Transports', 'SASU', 'Idriss Patel', 'idriss@varangue.test', 36000, 20],
];

const dossierOf = (name) =>
  one('select id, user_id from domiciliation_files where legal_name = $1', [name]);

/** The companies that the centre had before the app, and their post. */
export default ({ people: { staff } }) => {
  const importCompanies = async () => {
    const rows = COMPANIES.map(async ([company, form, name, email, cents, days], index) => ({
      full_name: name,
      email,
      phone: `+26269240506${index}`,
      company_name: company,
      legal_form: form,
      registration_no: sampleSiren(1_234_567 * (index + 1)),
      plan: 'yearly',
      price_cents: cents,
      activated_on: await dayFromToday(-days),
    }));
    await staff.rpcOnce('import_clients', { p_rows: await Promise.all(rows) });

    const { id, user_id: userId } = await dossierOf('Perles de Bourbon');
    await staff.rpc('attach_paper_copy', {
      p_file_id: id,
      p_key: await uploadContract(staff, { client: { id: userId } }),
    });
    await staff.rpc('record_id_expiry', {
      p_file_id: id,
      p_expires_on: await dayFromToday(IMPORTED_DAYS_AGO - 6),
    });
  };

  const post = (daysAgo, name, kind, sender, hasPhoto) => ({
    daysAgo,
    run: async () => {
      const file = await dossierOf(name);
      const options = { extension: 'jpg', clientId: file.user_id };
      await logMail(staff, file, sender, {
        p_kind: kind,
        p_in_batch: true,
        p_photo_key:
          hasPhoto && (await staff.upload('attachments', samplePicture('lagon'), options)),
      });
    },
  });

  return [
    { daysAgo: IMPORTED_DAYS_AGO, run: importCompanies },
    post(100, 'Bichique Conseil', 'registered', 'Impôts'),
    post(45, 'Bichique Conseil', 'letter', 'CGSS'),
    { daysAgo: 0.5, run: () => sql('select announce_due_post(), request_new_ids()') },
    post(0, 'Bichique Conseil', 'letter', null),
    post(0, 'Cœur Créole', 'registered', 'Greffe'),
    post(0, 'Cœur Créole', 'parcel', null),
    post(0, 'Perles de Bourbon', 'letter', 'Office de tourisme', true),
  ];
};
