import { useTranslation } from 'react-i18next';

import InfoRow from '../../../components/cards/InfoRow';
import { formatRegistration } from '../../../utils/identifiers';
import FactsCard from './FactsCard';

const SIREN_LENGTH = 9;

const CompanyCard = ({ file, onEdit }) => {
  const { t } = useTranslation();
  const isSiren = file.registration_no.length === SIREN_LENGTH;
  return (
    <FactsCard icon="business-outline" title={t('domiciliation.steps.company')} onEdit={onEdit}>
      <InfoRow label={t('domiciliation.company.legalName')} value={file.legal_name} />
      {Boolean(file.legal_form) && (
        <InfoRow label={t('domiciliation.company.legalForm')} value={file.legal_form} />
      )}
      <InfoRow
        label={t(isSiren ? 'domiciliation.company.siren' : 'domiciliation.company.siret')}
        value={formatRegistration(file.registration_no)}
      />
      <InfoRow label={t('domiciliation.company.managerName')} value={file.manager_name} />
    </FactsCard>
  );
};

export default CompanyCard;
