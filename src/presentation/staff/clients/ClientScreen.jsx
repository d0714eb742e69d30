import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useClient } from '../../../lib/staffClients';
import BillingMenu from './components/BillingMenu';
import ClientHeader from './components/ClientHeader';
import ClientHistory from './components/ClientHistory';
import ContactMenu from './components/ContactMenu';
import OwedCard from './components/OwedCard';
import RecordMenu from './components/RecordMenu';
import StaffAccess from './components/StaffAccess';

const ClientScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useClient(route.params.userId);
  return (
    <Screen title={t('staffClients.client.title')}>
      <QueryView query={query}>
        {(client) => (
          <ScrollBody query={query} usesWidth>
            <ClientHeader client={client} />
            <Columns>
              <>
                <OwedCard client={client} />
                <ContactMenu client={client} />
                <BillingMenu client={client} />
              </>
              <>
                <ClientHistory client={client} />
                <Menu>
                  <MenuRow
                    icon="business-outline"
                    tone="lagoon"
                    label={t('domiciliation.paper.forClient')}
                    detail={t('domiciliation.paper.title')}
                    onPress={() => navigation.navigate('StaffContract', { userId: client.id })}
                  />
                </Menu>
                {client.has_login ? (
                  <StaffAccess client={client} />
                ) : (
                  <RecordMenu client={client} />
                )}
              </>
            </Columns>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default ClientScreen;
