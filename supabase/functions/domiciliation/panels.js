import { formatRegistration } from '../_shared/format.js';
import { CONTENT_WIDTH } from '../_shared/pdf/look.js';

export const INSET = 14;

export const registrationOf = (digits) =>
  digits && `${digits.length === 9 ? 'SIREN' : 'SIRET'} ${formatRegistration(digits)}`;

export const writePanel = (writer, texts) =>
  writer.row([{ x: INSET, width: CONTENT_WIDTH - 2 * INSET, texts }], {
    padding: INSET,
    background: { color: 'tint' },
    after: 20,
  });

export const writeCompany = (writer, file) =>
  writePanel(writer, [
    ['ENTREPRISE DOMICILIÉE', 'label'],
    [file.legal_name, 'name'],
    [[file.legal_form, registrationOf(file.registration_no)].filter(Boolean).join(' · ')],
    [`Représentée par ${file.manager_name}`],
  ]);
