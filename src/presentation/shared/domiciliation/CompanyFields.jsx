import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../components/inputs/TextField';
import Stack from '../../../components/layout/Stack';
import { MAX_LENGTH } from '../../../constants/limits';
import { formatRegistration } from '../../../utils/identifiers';
import { registrationRule, REQUIRED, requiredText } from '../../../utils/rules';
import Suggestions from './Suggestions';

const LEGAL_FORMS = ['SAS', 'SASU', 'SARL', 'EURL', 'EI'];

export const companySchema = object({
  legalName: requiredText(MAX_LENGTH.name),
  legalForm: requiredText(MAX_LENGTH.name),
  registrationNo: registrationRule().required(REQUIRED),
  managerName: requiredText(MAX_LENGTH.name),
});

export const companyValuesOf = (file, managerName = '') => ({
  legalName: file?.legal_name ?? '',
  legalForm: file?.legal_form ?? '',
  registrationNo: formatRegistration(file?.registration_no),
  managerName: file?.manager_name ?? managerName,
});

/** `optional` names the fields that may stay blank. Children go under the SIREN. */
const CompanyFields = ({ form, optional = [], managerHint, children }) => {
  const { t } = useTranslation();
  const field = (name) => ({
    form,
    name,
    label: t(`domiciliation.company.${name}`),
    optional: optional.includes(name),
    autoCorrect: false,
  });

  return (
    <>
      <TextField {...field('legalName')} icon="business-outline" autoCapitalize="words" />
      <Stack gap="sm">
        <TextField {...field('legalForm')} icon="briefcase-outline" />
        <Suggestions form={form} name="legalForm" options={LEGAL_FORMS} />
      </Stack>
      <Stack gap="sm">
        <TextField
          {...field('registrationNo')}
          icon="barcode-outline"
          kind="digits"
          hint={t('domiciliation.company.registrationHint')}
        />
        {children}
      </Stack>
      <TextField
        {...field('managerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        hint={managerHint}
      />
    </>
  );
};

export default CompanyFields;
