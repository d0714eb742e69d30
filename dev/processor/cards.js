/** Any future expiry date and any security code go with these. Other numbers are declined. */
export const TEST_CARDS = {
  success: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  timeout: '4000 0000 0000 0119',
  // Charged, but the notice comes only once the server asks about the attempt.
  lateNotice: '4000 0000 0000 0077',
};
