import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Menu from '../../../components/cards/Menu';
import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import Section from '../../../components/layout/Section';
import QueryView from '../../../components/lists/QueryView';
import Text from '../../../components/text/Text';
import { useStaffApplication } from '../../../lib/staffPopup';
import ClientRow from '../../shared/clients/ClientRow';
import PinnedDocuments from '../../shared/documents/PinnedDocuments';
import InvoiceRow from '../../shared/invoices/InvoiceRow';
import StallMap from '../../shared/map/StallMap';
import ApplicationSummary from '../../shared/popup/ApplicationSummary';
import DecisionBar from './components/DecisionBar';

const MAP_HEIGHT = 400;

const StaffApplicationScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useStaffApplication(route.params.applicationId);

  return (
    <Screen title={t('popup.review.title')} subtitle={query.data?.event.title}>
      <QueryView query={query}>
        {(application) => (
          <>
            <ScrollBody query={query}>
              <ApplicationSummary
                application={application}
                title={application.brand_name}
                lines={[application.category]}
              >
                {Boolean(application.description) && (
                  <Text selectable>{application.description}</Text>
                )}
              </ApplicationSummary>
              <Menu title={t('popup.review.client')}>
                <ClientRow client={application.client} />
                {application.invoice && <InvoiceRow invoice={application.invoice} />}
              </Menu>
              <PinnedDocuments title={t('popup.form.documents')} items={application.documents} />
              {application.documents.length === 0 && (
                <Notice
                  tone="neutral"
                  icon="document-outline"
                  text={t('popup.review.noDocuments')}
                />
              )}
              {Boolean(application.spot.id) && (
                <Section title={t('popup.review.place')}>
                  <Card style={styles.map}>
                    <StallMap
                      spots={application.spots}
                      chosenId={application.spot.id}
                      chosenLook="requested"
                    />
                  </Card>
                </Section>
              )}
            </ScrollBody>
            <DecisionBar application={application} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT, gap: 0, padding: 0 } });

export default StaffApplicationScreen;
