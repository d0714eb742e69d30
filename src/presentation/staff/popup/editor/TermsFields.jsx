import { useTranslation } from 'react-i18next';

import TextField from '../../../../components/inputs/TextField';
import Row from '../../../../components/layout/Row';
import { EVENT_LIMITS } from '../../../../lib/staffPopup';
import { amountRule, message, REQUIRED, typedRule } from '../../../../utils/rules';

const { minMetres: min, maxMetres: max } = EVENT_LIMITS;

const metresRule = typedRule((text) => {
  const value = Number(text.replace(',', '.'));
  return /^\d+([.,]\d{1,2})?$/.test(text) && value >= min && value <= max
    ? { value }
    : { error: message('popup.terms.metresRule', { min, max }) };
});

export const OPTIONAL_TERMS = { width: metresRule, depth: metresRule, price: amountRule() };

export const TERMS_RULES = Object.fromEntries(
  Object.entries(OPTIONAL_TERMS).map(([name, rule]) => [name, rule.required(REQUIRED)]),
);

/** The size and the price of a spot, or of several. */
const TermsFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start">
        {['width', 'depth'].map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`popup.terms.${name}`)}
            inputMode="decimal"
            unit="m"
            fill
          />
        ))}
      </Row>
      <TextField form={form} name="price" kind="amount" label={t('popup.terms.price')} />
    </>
  );
};

export default TermsFields;
