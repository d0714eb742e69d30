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
import { STATUS_TONES } from '../../shared/domiciliation/FilePill';
import FileStanding from '../../shared/domiciliation/FileStanding';
import InvoicesMenu from '../../shared/domiciliation/InvoicesMenu';
import MailMenu from '../../shared/domiciliation/MailMenu';
import PapersMenu from '../../shared/domiciliation/PapersMenu';
import PlanCard from '../../shared/domiciliation/PlanCard';
import StandingNotice from '../../shared/domiciliation/StandingNotice';
import ActivateDialog from './components/ActivateDialog';
import ApproveSheet from './components/ApproveSheet';
import LogMailSheet from './components/LogMailSheet';
import StopSheet from './components/StopSheet';
import TaskBar from './components/TaskBar';

const StaffDomiciliationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useDomiciliation(route.params.fileId);
  const [task, setTask] = useState(null);
  const close = () => setTask(null);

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
              <MailMenu file={file} />
              <PapersMenu file={file} withOriginal />
              <CompanyCard file={file} />
              <PinnedDocuments title={t('domiciliation.sentDocuments')} items={file.documents} />
              <PlanCard file={file} />
              <InvoicesMenu
                file={file}
                onSeeAll={() => navigation.navigate('StaffInvoices', { userId: file.client?.id })}
              />
              {file.can_end && (
                <Button
                  variant="danger"
                  label={t('domiciliation.end.action')}
                  onPress={() => setTask('end')}
                />
              )}
            </ScrollBody>
            <TaskBar file={file} onChoose={setTask} />
            {task === 'approve' && <ApproveSheet file={file} onClose={close} />}
            {task === 'activate' && <ActivateDialog file={file} onClose={close} />}
            {task === 'mail' && <LogMailSheet file={file} onClose={close} />}
            {(task === 'reject' || task === 'end') && (
              <StopSheet file={file} task={task} onClose={close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default StaffDomiciliationScreen;
