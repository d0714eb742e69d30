import ContractScreen from '../../presentation/domiciliation/ContractScreen';
import DomiciliationScreen from '../../presentation/domiciliation/DomiciliationScreen';
import DomiciliationsScreen from '../../presentation/domiciliation/DomiciliationsScreen';
import MailScreen from '../../presentation/domiciliation/MailScreen';
import CompanyScreen from '../../presentation/domiciliation/steps/CompanyScreen';
import EvidenceScreen from '../../presentation/domiciliation/steps/EvidenceScreen';
import PlanScreen from '../../presentation/domiciliation/steps/PlanScreen';
import ReviewScreen from '../../presentation/domiciliation/steps/ReviewScreen';
import PaperContractScreen from '../../presentation/staff/domiciliation/PaperContractScreen';
import StaffDomiciliationScreen from '../../presentation/staff/domiciliation/StaffDomiciliationScreen';
import StaffDomiciliationsScreen from '../../presentation/staff/domiciliation/StaffDomiciliationsScreen';
import ImportScreen from '../../presentation/staff/import/ImportScreen';
import LegalListsScreen from '../../presentation/staff/lists/LegalListsScreen';
import PostScreen from '../../presentation/staff/post/PostScreen';

export default [
  { name: 'Domiciliations', component: DomiciliationsScreen, path: 'domiciliation' },
  { name: 'DomiciliationCompany', component: CompanyScreen, path: 'domiciliation/company' },
  { name: 'DomiciliationPlan', component: PlanScreen, path: 'domiciliation/:fileId/plan' },
  {
    name: 'DomiciliationDocuments',
    component: EvidenceScreen,
    path: 'domiciliation/:fileId/documents',
  },
  { name: 'DomiciliationReview', component: ReviewScreen, path: 'domiciliation/:fileId/review' },
  { name: 'Domiciliation', component: DomiciliationScreen, path: 'domiciliation/:fileId' },
  {
    name: 'DomiciliationContract',
    component: ContractScreen,
    path: 'domiciliation/:fileId/contract',
  },
  { name: 'DomiciliationMail', component: MailScreen, path: 'domiciliation/:fileId/mail' },
  {
    name: 'StaffDomiciliations',
    component: StaffDomiciliationsScreen,
    path: 'staff/domiciliation',
  },
  {
    name: 'StaffDomiciliation',
    component: StaffDomiciliationScreen,
    path: 'staff/domiciliation/:fileId',
  },
  { name: 'StaffContract', component: PaperContractScreen, path: 'staff/contract/:fileId?' },
  { name: 'StaffImport', component: ImportScreen, path: 'staff/import' },
  { name: 'StaffPost', component: PostScreen, path: 'staff/post' },
  { name: 'StaffLegalLists', component: LegalListsScreen, path: 'staff/legal-lists' },
];
