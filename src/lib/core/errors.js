import i18n from '../../i18n';

// After one of these, nobody knows whether the server acted. Any other code is a definite "no".
const FAULTS = ['network', 'server', 'not_signed_in'];

export class AppError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

export const isRefusal = (error) => error instanceof AppError && !FAULTS.includes(error.code);

export const errorMessage = (error) =>
  i18n.t([`errors.${error.code}`, 'errors.server'], error instanceof AppError ? error.details : {});

/** A second line, for the refusals that have one. */
export const errorDetail = (error) =>
  i18n.t(`errors.${error.code}_detail`, { ...error.details, defaultValue: '' });
