import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useDomiciliation } from '../../lib/domiciliation';
import PinnedDocuments from '../shared/documents/PinnedDocuments';
import CompanyCard from '../shared/domiciliation/CompanyCard';
import InvoicesMenu from '../shared/domiciliation/InvoicesMenu';
import PapersMenu from '../shared/domiciliation/PapersMenu';
import PlanCard from '../shared/domiciliation/PlanCard';
import StandingNotice from '../shared/domiciliation/StandingNotice';
import PostMenu from '../shared/post/PostMenu';
import FileEnvelope from './components/FileEnvelope';
import IdRequest from './components/IdRequest';
import ManageMenu from './components/ManageMenu';
import NextActionBar from './components/NextActionBar';
import Progress from './components/Progress';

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
              <IdRequest file={file} />
              <FileEnvelope file={file} />
              <Progress file={file} />
              <PapersMenu file={file} />
              <PlanCard file={file} />
              <PostMenu file={file} />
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
