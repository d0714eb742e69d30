/** An expected "no". The app translates `code` and fills its message from `details`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in first');

export const invalidInput = (field) =>
  new Refusal(400, 'invalid_input', `Invalid ${field}`, { field });
