import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/cards/Card';
import SearchBar from '../../../components/inputs/SearchBar';
import QueryList from '../../../components/lists/QueryList';
import StatusPill from '../../../components/pills/StatusPill';
import { space } from '../../../constants/theme';
import { useClients } from '../../../lib/staffClients';
import ClientIdentity from './ClientIdentity';

/** A search box over the clients it finds. */
const ClientList = ({ autoFocus, onChoose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const clients = useClients(search);

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          label={t('staffClients.clients.search')}
          placeholder={t('staffClients.clients.searchHint')}
          autoFocus={autoFocus}
          onSearch={setSearch}
        />
      </View>
      <QueryList
        query={clients}
        keyboardDismissMode="on-drag"
        renderItem={(client) => (
          <Card style={styles.card} onPress={() => onChoose(client)}>
            <ClientIdentity client={client}>
              {client.is_staff && <StatusPill tone="primary" label={t('common.roles.staff')} />}
            </ClientIdentity>
          </Card>
        )}
        empty={{
          icon: 'search',
          title: t('staffClients.clients.empty.title'),
          text: t('staffClients.clients.empty.text'),
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { padding: space.md },
});

export default ClientList;
