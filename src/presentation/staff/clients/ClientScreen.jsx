import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useClient } from '../../../lib/staffClients';
import ClientHeader from './components/ClientHeader';
import ClientHistory from './components/ClientHistory';
import ContactMenu from './components/ContactMenu';
import OwedCard from './components/OwedCard';
import StaffAccess from './components/StaffAccess';

const ClientScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useClient(route.params.userId);
  return (
    <Screen title={t('staffClients.client.title')}>
      <QueryView query={query}>
        {(client) => (
          <ScrollBody query={query}>
            <ClientHeader client={client} />
            <OwedCard client={client} />
            <ContactMenu client={client} />
            <ClientHistory client={client} />
            <StaffAccess client={client} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default ClientScreen;
