import { useTranslation } from 'react-i18next';

import Card from '../../components/cards/Card';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import QueryView from '../../components/lists/QueryView';
import Text from '../../components/text/Text';
import { useMyApplication } from '../../lib/popup';
import PinnedDocuments from '../shared/documents/PinnedDocuments';
import InvoiceRow from '../shared/invoices/InvoiceRow';
import PayInvoices from '../shared/invoices/PayInvoices';
import ApplicationSummary from '../shared/popup/ApplicationSummary';
import DocumentFaults from '../shared/popup/DocumentFaults';
import EventNotes from '../shared/popup/EventNotes';
import EventRules from '../shared/popup/EventRules';
import PlaceOnMap from '../shared/popup/PlaceOnMap';
import { formatEventDates } from '../shared/popup/wording';
import FreeExitNotice from './components/FreeExitNotice';
import WayOut from './components/WayOut';

const ApplicationScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useMyApplication(route.params.applicationId);
  const { event, invoice, standing } = query.data ?? {};
  const hasSpot = ['pending', 'accepted'].includes(standing);

  return (
    <Screen title={t(standing === 'accepted' ? 'popup.page.stall' : 'popup.page.application')}>
      <QueryView query={query}>
        {(application) => (
          <ScrollBody query={query}>
            <ApplicationSummary
              application={application}
              title={event.title}
              lines={[formatEventDates(event), event.hours]}
            >
              <FreeExitNotice application={application} />
              {invoice && <InvoiceRow invoice={invoice} />}
              {invoice && <PayInvoices small invoices={[invoice]} />}
            </ApplicationSummary>
            <EventNotes title={t('popup.notes.fromCentre')} notes={application.notes} />
            {hasSpot && <PlaceOnMap application={application} look="mine" />}
            {hasSpot && <EventRules event={event} />}
            <Section title={t('popup.page.sent')}>
              <Card>
                <Stack gap="xxs">
                  <Text variant="cardTitle">{application.brand_name}</Text>
                  <Text variant="caption" color="secondary">
                    {application.category}
                  </Text>
                </Stack>
                {Boolean(application.description) && (
                  <Text selectable>{application.description}</Text>
                )}
              </Card>
              <PinnedDocuments items={application.documents} />
              <DocumentFaults application={application} />
            </Section>
            <WayOut application={application} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default ApplicationScreen;
