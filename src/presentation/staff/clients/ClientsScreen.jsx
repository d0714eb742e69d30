import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import ClientList from '../../shared/clients/ClientList';

const ClientsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('staffClients.clients.title')}>
      <ClientList onChoose={({ id }) => navigation.navigate('StaffClient', { userId: id })} />
    </Screen>
  );
};

export default ClientsScreen;
