import { formatRegistration } from '../../../utils/identifiers';

/** A company's legal form and number, which never breaks between its groups. */
export const identityOf = (file) =>
  `${file.legal_form} · ${formatRegistration(file.registration_no).replaceAll(' ', '\u00A0')}`;

/** The status, or `leaving` for an active file whose client has given notice. */
export const standingOf = ({ status, ends_on: endsOn }) =>
  status === 'active' && endsOn ? 'leaving' : status;
