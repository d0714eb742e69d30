import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import SearchBar from '../../../components/inputs/SearchBar';
import QueryList from '../../../components/lists/QueryList';
import StatusPill from '../../../components/pills/StatusPill';
import { space } from '../../../constants/theme';
import { useClients } from '../../../lib/staffClients';
import ClientIdentity from './ClientIdentity';
import ClientSheet from './ClientSheet';

// What was searched for in vain starts the new record, in place of any earlier caller's draft.
const detailsFrom = (search) => {
  const field = search.includes('@') ? 'email' : /^[+(\d][\d\s().-]+$/.test(search) && 'phone';
  return { full_name: '', phone: '', email: '', [field || 'full_name']: search };
};

/** A search box over the clients it finds, with a way to add the one it does not. */
const ClientList = ({ autoFocus, onChoose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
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
        header={
          <Button
            small
            variant="secondary"
            icon="person-add-outline"
            label={t('staffClients.clients.add')}
            onPress={() => setAdding(true)}
          />
        }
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
      {isAdding && (
        <ClientSheet
          given={search ? detailsFrom(search) : undefined}
          onChoose={onChoose}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { padding: space.md },
});

export default ClientList;
