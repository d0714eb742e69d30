import { MAX_LENGTH } from '../../constants/limits';
import i18n from '../../i18n';
import {
  amountRule,
  emailRule,
  message,
  optionalText,
  phoneRule,
  registrationRule,
  requiredText,
  typedRule,
} from '../../utils/rules';
import { plainWords } from './plainWords';
import { orderOf, readDay } from './readDay';

const PLANS = {
  monthly: /^(m|mens|mensuel(le)?|(1 )?(mois|month)|monthly)$/,
  yearly: /^(a|annuel(le)?|(1 )?(an|annee|year)|12 (mois|months)|yearly|annual(ly)?)$/,
};
const PLAN_FILLER = ['formule', 'abonnement', 'plan', 'par', 'per'];
// Damage done before the file reached us, which nothing can undo.
const DAMAGE = { rounded: /^\d([.,]\d+)?E\+\d+$/i, garbled: /\uFFFD|Ã[\u00A1-\u00BF]/ };

const known = (value, fault) => (value ? { value } : { error: message(`import.faults.${fault}`) });

const planOf = (text) => {
  const words = plainWords(text).filter((word) => !PLAN_FILLER.includes(word));
  return Object.keys(PLANS).find((plan) => PLANS[plan].test(words.join(' ')));
};

// Among dates such as 03/02/2027, a 3/1/2026 came from another program, perhaps month first.
const dayRuleFor = (order, dates) => {
  const isPadded = dates.some((date) => /^(\d\d\D)?0\d\D/.test(date));
  return typedRule((text) =>
    isPadded && /^\d\D\d\D/.test(text) && !orderOf([text])
      ? known(null, 'oddDate')
      : known(readDay(text, order), 'date'),
  );
};

const rulesWith = (dayRule) => ({
  full_name: requiredText(MAX_LENGTH.name),
  email: emailRule(),
  phone: phoneRule(),
  billing_address: optionalText(MAX_LENGTH.address),
  company_name: optionalText(MAX_LENGTH.name),
  legal_form: optionalText(MAX_LENGTH.name).transform((form) =>
    form.length <= 4 ? form.toUpperCase() : form,
  ),
  registration_no: registrationRule(),
  plan: typedRule((text) => known(planOf(text), 'plan')),
  price_cents: amountRule(),
  activated_on: dayRule,
  next_renewal: dayRule,
  ends_on: typedRule(() => known(null, 'ended')),
});

const readerOf = (rule) => (text) => {
  const damage = Object.keys(DAMAGE).find((kind) => DAMAGE[kind].test(text));
  if (damage) throw new Error(i18n.t(`import.faults.${damage}`));
  return rule.validateSync(text);
};

/** `[field, read]` pairs, where `read(text)` gives the value or throws the cause in words. */
export const cellReaders = (dateOrder, dates) =>
  Object.entries(rulesWith(dayRuleFor(dateOrder, dates))).map(([field, rule]) => [
    field,
    readerOf(rule),
  ]);
