import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useExtras } from '../../../lib/staffRooms';
import ExtraCard from './components/ExtraCard';
import ExtraSheet from './components/ExtraSheet';

/** What clients can add to a booking. */
const ExtrasScreen = () => {
  const { t } = useTranslation();
  const extras = useExtras();
  const { items, rooms } = extras.data ?? {};
  const [editing, setEditing] = useState(null);
  const add = { icon: 'add', label: t('staffRooms.extras.add'), onPress: () => setEditing({}) };

  return (
    <Screen
      title={t('staffRooms.extras.title')}
      action={<IconButton variant="primary" disabled={!rooms} {...add} />}
    >
      <QueryList
        query={extras}
        renderItem={(extra) => (
          <ExtraCard extra={extra} rooms={rooms} onPress={() => setEditing({ extra })} />
        )}
        empty={{
          icon: 'cafe-outline',
          title: t('staffRooms.extras.empty.title'),
          text: t('staffRooms.extras.empty.text'),
          action: add,
        }}
      />
      {editing && (
        <ExtraSheet
          extra={items.find(({ id }) => id === editing.extra?.id) ?? editing.extra}
          rooms={rooms}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
};

export default ExtrasScreen;
