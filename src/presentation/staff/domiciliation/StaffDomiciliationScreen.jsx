import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import Divider from '../../../components/layout/Divider';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import Text from '../../../components/text/Text';
import { useDomiciliation } from '../../../lib/domiciliation';
import ClientRow from '../../shared/clients/ClientRow';
import PinnedDocuments from '../../shared/documents/PinnedDocuments';
import CompanyCard from '../../shared/domiciliation/CompanyCard';
import ExpiredIdNotice from '../../shared/domiciliation/ExpiredIdNotice';
import { STATUS_TONES } from '../../shared/domiciliation/FilePill';
import FileStanding from '../../shared/domiciliation/FileStanding';
import InvoicesMenu from '../../shared/domiciliation/InvoicesMenu';
import PapersMenu from '../../shared/domiciliation/PapersMenu';
import PlanCard from '../../shared/domiciliation/PlanCard';
import StandingNotice from '../../shared/domiciliation/StandingNotice';
import LogPostSheet from '../../shared/post/LogPostSheet';
import PostMenu from '../../shared/post/PostMenu';
import ActivateDialog from './components/ActivateDialog';
import ApproveSheet from './components/ApproveSheet';
import ContractMenu from './components/ContractMenu';
import IdExpirySheet from './components/IdExpirySheet';
import PaperCopySheet from './components/PaperCopySheet';
import RemoveContractDialog from './components/RemoveContractDialog';
import ResubmissionCard from './components/ResubmissionCard';
import SameCompanyNotice from './components/SameCompanyNotice';
import StopSheet from './components/StopSheet';
import TaskBar from './components/TaskBar';
import TerminationDialog from './components/TerminationDialog';

const TASKS = {
  approve: ApproveSheet,
  reject: StopSheet,
  activate: ActivateDialog,
  post: LogPostSheet,
  copy: PaperCopySheet,
  identity: IdExpirySheet,
  termination: TerminationDialog,
  end: StopSheet,
  remove: RemoveContractDialog,
};

const StaffDomiciliationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useDomiciliation(route.params.fileId);
  const [task, setTask] = useState(null);
  const Task = TASKS[task];

  return (
    <Screen title={t('domiciliation.title')}>
      <QueryView query={query}>
        {(file) => (
          <>
            <ScrollBody query={query}>
              <Card stripe={STATUS_TONES[file.status]}>
                <Text variant="heading" role="heading">
                  {file.legal_name}
                </Text>
                <FileStanding file={file} audience="staff" />
                <Divider />
                <ClientRow client={file.client} />
              </Card>
              <StandingNotice file={file} audience="staff" />
              <SameCompanyNotice others={file.same_company} />
              <ExpiredIdNotice file={file} audience="staff">
                <Button
                  small
                  label={t('domiciliation.identity.record')}
                  onPress={() => setTask('identity')}
                />
              </ExpiredIdNotice>
              {file.resubmission && <ResubmissionCard resubmission={file.resubmission} />}
              <PostMenu file={file} />
              <PapersMenu file={file} withOriginal />
              <CompanyCard file={file} />
              <PinnedDocuments title={t('domiciliation.sentDocuments')} items={file.documents} />
              <PlanCard file={file} />
              <InvoicesMenu
                file={file}
                onSeeAll={() => navigation.navigate('StaffInvoices', { userId: file.client?.id })}
              />
              <ContractMenu file={file} onChoose={setTask} />
            </ScrollBody>
            <TaskBar file={file} onChoose={setTask} />
            {Task && <Task file={file} task={task} onClose={() => setTask(null)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default StaffDomiciliationScreen;
