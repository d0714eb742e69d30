import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const formatPhone = (phone) =>
  parsePhoneNumberFromString(phone ?? '')?.formatInternational() ?? '';

/** A SIREN or SIRET in its printed groups. */
export const formatRegistration = (digits) =>
  (digits ?? '').replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();
