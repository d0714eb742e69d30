import { wordFor } from '../../../utils/codes';
import { formatRegistration } from '../../../utils/identifiers';

export const PLANS = ['monthly', 'yearly'];

/** One of a plan's words: its name, title, unit or each. A plan of a newer server shows as it is. */
export const planWord = (plan, part = 'name') => wordFor(`domiciliation.plan.words.${part}`, plan);

/** A company's legal form and number, which never breaks between its groups. */
export const identityOf = (file) =>
  [file.legal_form, formatRegistration(file.registration_no).replaceAll(' ', '\u00A0')]
    .filter(Boolean)
    .join(' · ');
