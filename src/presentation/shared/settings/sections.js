import { friendlyFormatIBAN } from 'ibantools';

import { MAX_LENGTH } from '../../../constants/limits';
import { formatMoneyInput, formatNumber } from '../../../utils/format';
import { formatPhone, formatRegistration } from '../../../utils/identifiers';
import {
  amountRule,
  emailRule,
  integerRule,
  optionalText,
  phoneRule,
  REQUIRED,
  requiredText,
} from '../../../utils/rules';
import {
  accountRule,
  bicRule,
  ibanRule,
  linkRule,
  siretRule,
  vatNumberRule,
  vatRateRule,
} from './settingRules';

const MAX_CAPITAL_CENTS = 100_000_000_000;
const MAX_PAYMENT_DAYS = 60;
const MAX_UNPAID_BOOKINGS = 1000;

const CODE = { autoCapitalize: 'characters', autoCorrect: false };
const AMOUNT = { kind: 'amount', show: formatMoneyInput };
const PLAN_PRICE = { ...AMOUNT, rule: amountRule({ minCents: 1 }), unit: 'eurosHt' };
const LINK = { rule: linkRule(), kind: 'url', placeholder: 'https://' };

const MENTIONS = ['early_payment_terms', 'late_penalty_terms', 'recovery_fee_terms'];
const ACCOUNTS = [
  ...['clients', 'room', 'stall', 'domiciliation', 'other', 'vat_pending', 'vat_collected'],
  ...['transfer', 'card', 'cheque', 'cash'],
].map((name) => `account_${name}`);

const alike = (names, field) => Object.fromEntries(names.map((name) => [name, field]));

/**
 * The settings forms. A field is named after its column: `rule` reads what is typed, `show` writes
 * the stored value, `unit` names a word in `centre.units`, `choices` lists its only values, and
 * the rest are TextField's props. `summary` gives the few facts shown on the form's row.
 */
export const SECTIONS = {
  identity: {
    icon: 'business-outline',
    summary: (centre) => [centre.legal_name, centre.legal_form],
    fields: {
      name: { rule: requiredText(MAX_LENGTH.name) },
      legal_name: { rule: requiredText(MAX_LENGTH.name) },
      legal_form: { rule: requiredText(MAX_LENGTH.name), placeholder: 'SAS, SARL…' },
      siret: { rule: siretRule().required(REQUIRED), show: formatRegistration, kind: 'digits' },
      address: { rule: requiredText(MAX_LENGTH.address), multiline: true },
      capital_cents: {
        ...AMOUNT,
        rule: amountRule({ maxCents: MAX_CAPITAL_CENTS }),
        unit: 'euros',
      },
      rcs_city: { rule: optionalText(MAX_LENGTH.name) },
      vat_number: { ...CODE, rule: vatNumberRule() },
    },
  },
  contact: {
    icon: 'call-outline',
    summary: (centre) => [centre.email ?? formatPhone(centre.phone)],
    fields: {
      email: { rule: emailRule(), kind: 'email' },
      phone: { rule: phoneRule(), show: formatPhone, kind: 'phone' },
    },
  },
  links: {
    icon: 'link-outline',
    summary: (centre, t) =>
      ['terms_url', 'privacy_url'].map(
        (link) => centre[link] && t(`centre.settings.fields.${link}`),
      ),
    fields: { terms_url: LINK, privacy_url: LINK },
  },
  bank: {
    icon: 'wallet-outline',
    summary: (centre) => [friendlyFormatIBAN(centre.iban)],
    fields: {
      iban: { ...CODE, rule: ibanRule(), show: friendlyFormatIBAN },
      bic: { ...CODE, rule: bicRule() },
    },
  },
  billing: {
    icon: 'receipt-outline',
    summary: (centre, t) => [
      t('common.price.vat', { rate: centre.vat_rate_bp }),
      t('centre.settings.dueIn', { count: centre.payment_days }),
    ],
    fields: {
      vat_rate_bp: {
        rule: vatRateRule().required(REQUIRED),
        show: (basisPoints) => formatNumber(basisPoints / 100),
        kind: 'amount',
        unit: 'percent',
      },
      vat_basis: { rule: requiredText(MAX_LENGTH.name), choices: ['receipts', 'debits'] },
      payment_days: {
        rule: integerRule(0, MAX_PAYMENT_DAYS).required(REQUIRED),
        kind: 'digits',
        unit: 'days',
      },
      max_unpaid_bookings: {
        rule: integerRule(1, MAX_UNPAID_BOOKINGS).required(REQUIRED),
        kind: 'digits',
      },
    },
  },
  mentions: {
    icon: 'document-text-outline',
    summary: (centre, t) => [
      MENTIONS.every((name) => centre[name]) && t('centre.settings.sections.mentions.summary'),
    ],
    fields: {
      ...alike(MENTIONS, { rule: requiredText(MAX_LENGTH.description), multiline: true }),
      ...alike(['payment_terms', 'mediator'], {
        rule: optionalText(MAX_LENGTH.description),
        multiline: true,
      }),
    },
  },
  accounts: {
    icon: 'calculator-outline',
    summary: (centre, t) => [t('centre.settings.sections.accounts.summary', centre)],
    fields: alike(ACCOUNTS, { ...CODE, rule: accountRule().required(REQUIRED) }),
  },
  domiciliation: {
    icon: 'home-outline',
    summary: ({ domiciliation_monthly_cents: monthly, domiciliation_yearly_cents: yearly }, t) => [
      monthly && t('centre.settings.perMonth', { amount: monthly }),
      yearly && t('centre.settings.perYear', { amount: yearly }),
    ],
    fields: {
      domiciliation_monthly_cents: PLAN_PRICE,
      domiciliation_yearly_cents: PLAN_PRICE,
      approval_number: { rule: optionalText(MAX_LENGTH.name) },
    },
  },
};
