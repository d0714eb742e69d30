import { codeRule } from '../../src/lib/authRules';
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
  code: codeRule(),
  discount: amountRule({ minCents: -1000 }),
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
  ...['-6', '− 6,00', '-€6', '€-6'].map((typed) => ['discount', typed, -600]),
  ['discount', '-0', 0],
  ['integer', '1 200', 1200],
  ['code', '\u202d123 456\u202c', '123456'],
  ['text', ' 🌺🌺🌺 ', '🌺🌺🌺'],
  ['text', '👩\u200d💻', '👩\u200d💻'],
  ['registration', '\u202d732 829 320\u202c', '732829320'],
  ['phone', '\u202a0692\u200b12 34 56\u202c', '+262692123456'],
  ['phone', '\u200e', null],
  ['email', '\u2068 client@exam\u00adple.test\u2069', 'client@example.test'],
  ['amount', '\u202d1 250,\u206050 €\u202c', 125050],
  ['integer', '\ufeff1\u200d2', 12],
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
  ['discount', '-', 'such as 35.50'],
  ['discount', '--6', 'such as 35.50'],
  ['discount', '-11', 'from -€10.00'],
  ['integer', '2,5', 'whole number'],
  ['text', 'four', '3 characters'],
  ['text', '\u200b \u3164', 'required'],
])('%s: %j gets a message that names the cause', (rule, typed, cause) => {
  expect(() => RULES[rule].validateSync(typed)).toThrow(cause);
});
