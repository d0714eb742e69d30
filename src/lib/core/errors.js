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

/** The call has left and no answer has come back, so the server may have acted on it. */
export const unanswered = (code) => Object.assign(new AppError(code), { isUnanswered: true });

export const isRefusal = (error) => error instanceof AppError && !FAULTS.includes(error.code);

export const errorMessage = (error) =>
  i18n.t([`errors.${error.code}`, 'errors.server'], error instanceof AppError ? error.details : {});

/** A fault of a write, with what is known of the write's fate: checking, unknown or none. */
export const withOutcome = ({ code = 'server', details }, outcome) =>
  Object.assign(new AppError(code, details), { outcome });

export const mayBeDone = (error) => ['checking', 'unknown'].includes(error?.outcome);

/** A second line: what became of a write, or more about the refusals that have one. */
export const errorDetail = ({ code, details, outcome }) =>
  outcome
    ? i18n.t(`common.writes.outcomes.${outcome}`)
    : i18n.t(`errors.${code}_detail`, { ...details, defaultValue: '' });
