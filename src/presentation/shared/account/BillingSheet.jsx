import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../constants/limits';
import { saveBilling } from '../../../lib/account';
import { useEditForm } from '../../../lib/core/useEditForm';
import { formatRegistration } from '../../../utils/identifiers';
import { message, optionalText, registrationRule } from '../../../utils/rules';
import PrintedAs from './PrintedAs';

const SIREN_LENGTH = 9;

const schema = object({
  company: optionalText(MAX_LENGTH.name),
  address: optionalText(MAX_LENGTH.address).when('company', ([company], rule) =>
    company ? rule.required(message('errors.address_required')) : rule,
  ),
  registration: registrationRule(),
});

const valuesOf = (profile) => ({
  company: profile.company_name ?? '',
  address: profile.billing_address ?? '',
  registration: formatRegistration(profile.siren),
});

// A SIRET is accepted too, since it starts with its company's SIREN.
const detailsOf = ({ company, address, registration }) => ({
  company_name: company,
  billing_address: address,
  siren: registration?.slice(0, SIREN_LENGTH) ?? null,
});

/** The viewer's own billing details, unless staff give another `save`, `formKey` and `subtitle`. */
const BillingSheet = ({ profile, save = saveBilling, formKey = 'billing', ...sheet }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, profile, valuesOf, formKey);

  return (
    <FormSheet
      title={t('account.billing.title')}
      subtitle={t('account.billing.subtitle')}
      form={form}
      perform={(values, write) => save(detailsOf(values), write)}
      done={t('common.saved')}
      {...sheet}
    >
      <TextField
        form={form}
        name="company"
        label={t('account.billing.company')}
        icon="business-outline"
        autoComplete="organization"
        autoCapitalize="words"
        optional
      />
      <TextField
        form={form}
        name="address"
        label={t('account.billing.address')}
        hint={t('account.billing.addressHint')}
        autoComplete="street-address"
        multiline
      />
      <PrintedAs form={form} name={profile.full_name} />
      <TextField
        form={form}
        name="registration"
        kind="digits"
        label={t('account.billing.siren')}
        hint={t('account.billing.sirenHint')}
        optional
      />
    </FormSheet>
  );
};

export default BillingSheet;
