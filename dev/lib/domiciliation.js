import { addDocument, samplePdf } from './samples.js';

const SAMPLE_SIGNATURE =
  'M70 40Q30 40 30 85Q30 125 65 105Q95 85 105 45Q110 20 100 30Q90 45 92 110Q105 70 118 78' +
  'Q126 86 122 104Q130 116 146 88Q160 70 162 90Q160 112 182 94Q200 74 204 96Q212 112 250 72' +
  'M48 134Q150 116 268 122';

export const addRequiredDocuments = async (client) => [
  await addDocument(client, { type: 'registration_extract', name: 'Kbis.pdf' }),
  await addDocument(client, { type: 'id_card', name: 'Passport.pdf' }),
];

/** Goes through the first three steps, with new documents unless some are given. */
export const draftFile = async (client, { plan = 'monthly', documents, ...company } = {}) => {
  const { id } = await client.rpcOnce('save_domiciliation_company', {
    p_legal_name: company.name ?? 'Vanille Bourbon',
    p_legal_form: company.form ?? 'SAS',
    p_registration_no: company.number ?? '73282932000074',
    p_manager_name: company.manager ?? 'Camille Hoarau',
  });
  await client.rpc('save_domiciliation_plan', { p_file_id: id, p_plan: plan });
  return client.rpc('save_domiciliation_documents', {
    p_file_id: id,
    p_document_ids: (documents ?? (await addRequiredDocuments(client))).map((item) => item.id),
  });
};

export const submitFile = (client, file) =>
  client.rpcOnce('submit_domiciliation', { p_file_id: file.id });

export const uploadContract = async (staff, file, contract) =>
  staff.upload('contracts', contract ?? (await samplePdf('Contrat de domiciliation', 2)), {
    clientId: file.client.id,
  });

export const approveFile = async (staff, file, contract) =>
  staff.invoke('domiciliation', {
    action: 'approve',
    fileId: file.id,
    contractKey: await uploadContract(staff, file, contract),
  });

export const signingOf = (file) => ({
  fileId: file.id,
  contractSha256: file.contract_sha256,
  consentLanguage: 'fr',
  signature: SAMPLE_SIGNATURE,
});

export const signFile = (client, file, changes) =>
  client.invokeOnce('domiciliation', { action: 'sign', ...signingOf(file), ...changes });

export const activateFile = (staff, file) =>
  staff.invoke('domiciliation', { action: 'activate', fileId: file.id });

export const rejectFile = (staff, file, reason = 'The extract is unreadable') =>
  staff.rpcOnce('reject_domiciliation', { p_file_id: file.id, p_reason: reason });

export const logMail = (staff, file, sender = 'CGSS', args) =>
  staff.rpcOnce('log_mail_notice', { p_file_id: file.id, p_sender: sender, ...args });

/** A valid SIREN, different for each `serial`. */
export const sampleSiren = (serial) => {
  const digits = String(80_000_000 + serial);
  const sum = [...digits].reduce(
    (total, digit, place) => total + Number(place % 2 ? '0246813579'[digit] : digit),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
};

export const paperTerms = (terms) => ({
  legal_name: 'Bichique Conseil',
  legal_form: 'SARL',
  registration_no: sampleSiren(0),
  manager_name: 'Jérôme Boyer',
  plan: 'monthly',
  price_cents: 3500,
  activated_on: '2024-10-31',
  ...terms,
});

export const addPaperContract = (staff, client, terms, args) =>
  staff.rpcOnce('add_paper_contract', {
    p_user_id: client.id,
    p_contract: paperTerms(terms),
    ...args,
  });

/** Rows for `import_clients`, each a new client with a contract. */
export const sampleImportRows = (count, firstSerial = 1) =>
  Array.from({ length: count }, (_, index) => firstSerial + index).map((serial) => ({
    full_name: `Gérant ${serial}`,
    email: `gerant${serial}@example.test`,
    phone: `+262692${String(serial).padStart(6, '0')}`,
    company_name: `Société ${serial}`,
    legal_form: 'SARL',
    registration_no: sampleSiren(serial),
    plan: 'monthly',
    price_cents: 3000 + (serial % 1000),
    activated_on: '2024-10-31',
  }));

/** Takes a new file through the real API as far as draft, submitted, approved, signed or active. */
export const createFile = async (status, { client, staff }, details) => {
  const next = {
    draft: (file) => submitFile(client, file),
    submitted: (file) => approveFile(staff, file),
    approved: (file) => signFile(client, file),
    signed: (file) => activateFile(staff, file),
  };
  let file = await draftFile(client, details);
  while (file.status !== status) file = await next[file.status](file);
  return file;
};
