/** Longest text, in characters. The database enforces the same figures. */
export const MAX_LENGTH = {
  name: 120,
  email: 254,
  address: 300,
  description: 500,
  reason: 500,
  invoiceLine: 300,
  message: 2000,
};

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_ATTACHMENTS = 3;
export const MAX_SUBMITTED_DOCUMENTS = 10;
export const MAX_INVOICE_LINES = 100;
export const MAX_IMPORT_ROWS = 2000;

/** How often a screen in view refreshes itself, in milliseconds. */
export const REFRESH_EVERY = {
  stallMap: 2000,
  payment: 1500,
  calendar: 10_000,
  thread: 10_000,
  home: 45_000,
};
