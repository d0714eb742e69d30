import i18n from '../i18n';
import { capitalize } from './format';

/**
 * The words for a server's kind, status or code, from the translations under `group`. A newer
 * server can send one that this build has never seen, which then shows as it is.
 */
export const wordFor = (group, code, values) =>
  i18n.t(`${group}.${code}`, {
    ...values,
    defaultValue: capitalize(String(code).replaceAll('_', ' ')),
  });
