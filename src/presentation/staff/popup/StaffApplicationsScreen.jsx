import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useStaffApplications } from '../../../lib/staffPopup';
import InvoicePill from '../../shared/invoices/InvoicePill';
import ApplicationSummary from '../../shared/popup/ApplicationSummary';
import { formatEventDates } from '../../shared/popup/wording';

const FILTERS = ['pending', 'accepted', 'ended'];

/** Every event's applications, or with `eventId` and its `title` those of one. */
const StaffApplicationsScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId, title } = route.params ?? {};
  const [filter, setFilter] = useState('pending');
  const applications = useStaffApplications(filter, eventId);

  return (
    <Screen
      title={t('popup.queue.title')}
      subtitle={title}
      toolbar={
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`popup.queue.${value}.tab`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={applications}
        renderItem={(application) => (
          <ApplicationSummary
            application={application}
            title={application.brand_name}
            lines={[
              `${application.category} · ${application.client_name}`,
              application.event.title,
              formatEventDates(application.event),
            ]}
            onPress={() =>
              navigation.navigate('StaffApplication', { applicationId: application.id })
            }
          >
            {application.invoice && (
              <Row>
                <InvoicePill invoice={application.invoice} />
              </Row>
            )}
          </ApplicationSummary>
        )}
        empty={{
          icon: 'ticket-outline',
          tone: 'accent',
          title: t(`popup.queue.${filter}.empty`),
          text: t('popup.queue.emptyText'),
          action: {
            label: t('popup.queue.emptyAction'),
            onPress: () => navigation.navigate('StaffEvents', undefined, { pop: true }),
          },
        }}
      />
    </Screen>
  );
};

export default StaffApplicationsScreen;
