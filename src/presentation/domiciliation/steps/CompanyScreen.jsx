import { useTranslation } from 'react-i18next';

import { useEditForm } from '../../../lib/core/useEditForm';
import { saveCompany } from '../../../lib/domiciliation';
import { useViewer } from '../../../lib/home';
import CompanyFields, {
  companySchema,
  companyValuesOf,
} from '../../shared/domiciliation/CompanyFields';
import NoSirenHelp from './components/NoSirenHelp';
import StepForm from './components/StepForm';
import StepScreen from './components/StepScreen';

const CompanyForm = ({ file }) => {
  const { t } = useTranslation();
  const profile = useViewer().data?.profile;
  const form = useEditForm(
    companySchema,
    file,
    (stored) => companyValuesOf(stored, profile?.full_name),
    `domiciliation-company:${file?.id ?? 'new'}`,
  );

  return (
    <StepForm
      form={form}
      title={t('domiciliation.company.title')}
      text={t('domiciliation.company.text')}
      perform={(company, write) => saveCompany(file?.id, company, write)}
    >
      <CompanyFields form={form}>{!file && <NoSirenHelp form={form} />}</CompanyFields>
    </StepForm>
  );
};

const CompanyScreen = () => <StepScreen>{(file) => <CompanyForm file={file} />}</StepScreen>;

export default CompanyScreen;
