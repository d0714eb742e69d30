import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { stdnum } from 'stdnum';

export const formatPhone = (phone) =>
  parsePhoneNumberFromString(phone ?? '')?.formatInternational() ?? '';

/** A SIREN or SIRET in its printed groups. */
export const formatRegistration = (digits) => stdnum.FR.siret.format(digits ?? '');
