import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useDomiciliation } from '../../lib/domiciliation';
import PinnedDocuments from '../documents/components/PinnedDocuments';
import CompanyCard from './components/CompanyCard';
import FileEnvelope from './components/FileEnvelope';
import InvoicesMenu from './components/InvoicesMenu';
import MailMenu from './components/MailMenu';
import ManageMenu from './components/ManageMenu';
import NextActionBar from './components/NextActionBar';
import PapersMenu from './components/PapersMenu';
import PlanCard from './components/PlanCard';
import Progress from './components/Progress';
import StandingNotice from './components/StandingNotice';

const DomiciliationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useDomiciliation(route.params.fileId);

  return (
    <Screen title={t('domiciliation.title')}>
      <QueryView query={query}>
        {(file) => (
          <>
            <ScrollBody query={query}>
              <StandingNotice file={file} audience="client" />
              <FileEnvelope file={file} />
              <Progress file={file} />
              <PapersMenu file={file} />
              <PlanCard file={file} />
              <MailMenu file={file} />
              <InvoicesMenu
                file={file}
                onSeeAll={() => navigation.popTo('Tabs', { screen: 'Invoices' })}
              />
              <CompanyCard file={file} />
              <PinnedDocuments title={t('domiciliation.sentDocuments')} items={file.documents} />
              <ManageMenu file={file} />
            </ScrollBody>
            <NextActionBar file={file} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default DomiciliationScreen;
