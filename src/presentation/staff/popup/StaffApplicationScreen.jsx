import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import Notice from '../../../components/feedback/Notice';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import Text from '../../../components/text/Text';
import { useStaffApplication } from '../../../lib/staffPopup';
import ClientRow from '../../shared/clients/ClientRow';
import PinnedDocuments from '../../shared/documents/PinnedDocuments';
import InvoiceRow from '../../shared/invoices/InvoiceRow';
import ApplicationSummary from '../../shared/popup/ApplicationSummary';
import DocumentFaults from '../../shared/popup/DocumentFaults';
import PlaceOnMap from '../../shared/popup/PlaceOnMap';
import { countCategory } from '../../shared/popup/categories';
import { formatEventDates } from '../../shared/popup/wording';
import DecisionBar from './components/DecisionBar';

const StaffApplicationScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useStaffApplication(route.params.applicationId);
  const describeCategory = ({ categories, category }) => {
    const counts = countCategory(categories, category);
    return t(
      counts.accepted + counts.pending > 0
        ? 'popup.review.category'
        : 'popup.review.firstOfCategory',
      counts,
    );
  };

  return (
    <Screen title={t('popup.review.title')}>
      <QueryView query={query}>
        {(application) => (
          <>
            <ScrollBody usesWidth query={query}>
              <Columns>
                <>
                  <ApplicationSummary
                    application={application}
                    title={application.brand_name}
                    lines={[application.event.title, formatEventDates(application.event)]}
                  >
                    {Boolean(application.description) && (
                      <Text selectable>{application.description}</Text>
                    )}
                    <Notice
                      tone="accent"
                      icon="pricetags"
                      title={application.category}
                      text={describeCategory(application)}
                    />
                  </ApplicationSummary>
                  <Menu title={t('popup.review.client')}>
                    <ClientRow client={application.client} />
                    {application.invoice && <InvoiceRow invoice={application.invoice} />}
                  </Menu>
                </>
                <>
                  <PinnedDocuments
                    title={t('popup.form.documents')}
                    items={application.documents}
                  />
                  {application.documents.length === 0 && (
                    <Notice
                      tone="neutral"
                      icon="document-outline"
                      text={t('popup.review.noDocuments')}
                    />
                  )}
                  <DocumentFaults application={application} />
                  <PlaceOnMap application={application} look="requested" />
                </>
              </Columns>
            </ScrollBody>
            <DecisionBar application={application} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default StaffApplicationScreen;
