import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryPlaceholder from '../../../components/lists/QueryPlaceholder';
import { useViewer } from '../../../lib/home';
import { useClient } from '../../../lib/staffClients';
import { formatMoneyInput } from '../../../utils/format';
import InvoiceForm from './components/InvoiceForm';

const StaffNewInvoiceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId, label, unitCents } = route.params ?? {};
  const viewer = useViewer();
  const client = useClient(userId, { enabled: Boolean(userId) });
  const awaited = [viewer, ...(userId ? [client] : [])].find((query) => !query.data);

  if (!awaited && viewer.data.centre.has_seller_identity) {
    const firstLine = label && { label, unitCents: formatMoneyInput(Number(unitCents)) };
    return (
      <InvoiceForm
        key={`${userId}${label}`}
        client={client.data}
        firstLine={firstLine}
        {...viewer.data}
      />
    );
  }
  return (
    <Screen title={t('invoices.new.title')}>
      <ScrollBody>
        {awaited ? (
          <QueryPlaceholder query={awaited} />
        ) : (
          <EmptyState
            icon="business-outline"
            tone="warning"
            title={t('invoices.new.identityFirst')}
            text={t('errors.seller_identity_missing')}
            action={{
              label: t('invoices.new.openSettings'),
              onPress: () => navigation.navigate('StaffSettings'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default StaffNewInvoiceScreen;
