import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import TextField from '../../../components/inputs/TextField';
import Stack from '../../../components/layout/Stack';
import { MAX_LENGTH } from '../../../constants/limits';
import { useEditForm } from '../../../lib/core/useEditForm';
import { saveCompany } from '../../../lib/domiciliation';
import { useViewer } from '../../../lib/home';
import { formatRegistration } from '../../../utils/identifiers';
import { registrationRule, REQUIRED, requiredText } from '../../../utils/rules';
import Suggestions from '../../shared/domiciliation/Suggestions';
import StepForm from './components/StepForm';
import StepScreen from './components/StepScreen';

const LEGAL_FORMS = ['SAS', 'SASU', 'SARL', 'EURL', 'EI'];

const schema = object({
  legalName: requiredText(MAX_LENGTH.name),
  legalForm: requiredText(MAX_LENGTH.name),
  registrationNo: registrationRule().required(REQUIRED),
  managerName: requiredText(MAX_LENGTH.name),
});

const CompanyForm = ({ file }) => {
  const { t } = useTranslation();
  const profile = useViewer().data?.profile;
  const form = useEditForm(
    schema,
    file,
    (stored) => ({
      legalName: stored?.legal_name ?? '',
      legalForm: stored?.legal_form ?? '',
      registrationNo: formatRegistration(stored?.registration_no),
      managerName: stored?.manager_name ?? profile?.full_name ?? '',
    }),
    `domiciliation-company:${file?.id ?? 'new'}`,
  );
  const field = (name) => ({
    form,
    name,
    label: t(`domiciliation.company.${name}`),
    autoCorrect: false,
  });

  return (
    <StepForm
      form={form}
      title={t('domiciliation.company.title')}
      text={t('domiciliation.company.text')}
      perform={(company, write) => saveCompany(file?.id, company, write)}
    >
      <TextField {...field('legalName')} icon="business-outline" autoCapitalize="words" />
      <Stack gap="sm">
        <TextField {...field('legalForm')} icon="briefcase-outline" />
        <Suggestions form={form} name="legalForm" options={LEGAL_FORMS} />
      </Stack>
      <TextField
        {...field('registrationNo')}
        icon="barcode-outline"
        kind="digits"
        hint={t('domiciliation.company.registrationHint')}
      />
      <TextField
        {...field('managerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
    </StepForm>
  );
};

const CompanyScreen = () => <StepScreen>{(file) => <CompanyForm file={file} />}</StepScreen>;

export default CompanyScreen;
