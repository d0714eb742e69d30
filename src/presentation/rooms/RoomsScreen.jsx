import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import Text from '../../components/text/Text';
import { useRooms } from '../../lib/rooms';
import NeedBar from './components/NeedBar';
import NeedSheet from './components/NeedSheet';
import RoomCard from './components/RoomCard';

const NO_NEED = { date: null, slot: null, people: null, equipment: [] };

const RoomsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [need, setNeed] = useState(NO_NEED);
  const [editing, setEditing] = useState(false);
  const rooms = useRooms(need);
  const isFiltered = Object.values(need).flat().some(Boolean);
  const edit = () => setEditing(true);

  const open = (room) =>
    navigation.navigate('Room', {
      roomId: room.id,
      ...(room.day && { date: room.day.date }),
      ...(need.slot && { slot: need.slot }),
      ...(need.people && { people: need.people }),
    });

  const empty = isFiltered
    ? {
        icon: 'search-outline',
        title: t('rooms.list.noMatch.title'),
        text: t('rooms.list.noMatch.text'),
        action: { label: t('rooms.list.noMatch.action'), onPress: edit },
      }
    : {
        icon: 'easel-outline',
        title: t('rooms.list.empty.title'),
        text: t('rooms.list.empty.text'),
        action: { label: t('rooms.writeToTeam'), onPress: () => navigation.navigate('NewThread') },
      };

  return (
    <Screen
      title={t('rooms.list.title')}
      toolbar={
        <NeedBar
          need={need}
          disabled={!rooms.data}
          onEdit={edit}
          onClear={isFiltered ? () => setNeed(NO_NEED) : undefined}
        />
      }
    >
      <QueryList
        // A new search starts at the top.
        key={JSON.stringify(need)}
        query={rooms}
        header={
          isFiltered &&
          rooms.data?.items.length > 0 && (
            <Text variant="label" color="secondary" role="status">
              {t('rooms.list.found', { count: rooms.data.items.length })}
            </Text>
          )
        }
        renderItem={(room) => <RoomCard room={room} onPress={() => open(room)} />}
        empty={empty}
      />
      {editing && (
        <NeedSheet
          need={need}
          offer={rooms.data}
          onSearch={setNeed}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
};

export default RoomsScreen;
