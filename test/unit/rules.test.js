import '../../src/utils/format';

import {
  amountRule,
  emailRule,
  integerRule,
  phoneRule,
  registrationRule,
  REQUIRED,
  requiredText,
} from '../../src/utils/rules';

const RULES = {
  phone: phoneRule(),
  registration: registrationRule(),
  email: emailRule(),
  amount: amountRule({ minCents: 1 }).required(REQUIRED),
  integer: integerRule(1, 2000),
  text: requiredText(3),
};

test.each([
  ['phone', '0692 12 34 56', '+262692123456'],
  ['phone', '+262 692 123456', '+262692123456'],
  ['phone', '06.92.12.34.56', '+262692123456'],
  ['phone', '06 12 34 56 78', '+33612345678'],
  ['phone', ' ', null],
  ['registration', '732 829 320 00074', '73282932000074'],
  ['registration', '732\u00a0829\u00a0320', '732829320'],
  ['email', ' Client@Example.TEST ', 'client@example.test'],
  ['amount', '1 250,50 €', 125050],
  ['integer', '1 200', 1200],
  ['text', ' 🌺🌺🌺 ', '🌺🌺🌺'],
])('%s: %j is submitted as %j', (rule, typed, clean) => {
  expect(RULES[rule].validateSync(typed)).toBe(clean);
});

test.each([
  ['phone', '0692 12', 'such as 0692 12 34 56'],
  ['registration', '732 829 320 00079', 'check digit'],
  ['registration', '732 829', '9 digits'],
  ['email', 'client@example', 'such as name@example.com'],
  ['amount', '1,234', 'thousands or cents'],
  ['amount', '0', 'from €0.01 to €1,000,000.00'],
  ['amount', '', 'required'],
  ['integer', '2,5', 'whole number'],
  ['text', 'four', '3 characters'],
])('%s: %j gets a message that names the cause', (rule, typed, cause) => {
  expect(() => RULES[rule].validateSync(typed)).toThrow(cause);
});
