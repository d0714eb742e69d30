import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useStaffRooms } from '../../../lib/staffRooms';
import StaffRoomCard from './components/StaffRoomCard';

const StaffRoomsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const rooms = useStaffRooms();
  const add = {
    icon: 'add',
    label: t('staffRooms.rooms.add'),
    onPress: () => navigation.navigate('StaffRoom'),
  };

  return (
    <Screen title={t('staffRooms.rooms.title')} action={<IconButton variant="primary" {...add} />}>
      <QueryList
        query={rooms}
        header={
          rooms.data?.items.length > 0 && (
            <Menu>
              <MenuRow
                icon="cafe-outline"
                tone="warning"
                label={t('staffRooms.extras.title')}
                detail={t('staffRooms.extras.examples')}
                onPress={() => navigation.navigate('StaffExtras')}
              />
            </Menu>
          )
        }
        renderItem={(room) => (
          <StaffRoomCard
            room={room}
            onPress={() => navigation.navigate('StaffRoom', { roomId: room.id })}
          />
        )}
        empty={{
          icon: 'easel-outline',
          title: t('staffRooms.rooms.empty.title'),
          text: t('staffRooms.rooms.empty.text'),
          action: add,
        }}
      />
    </Screen>
  );
};

export default StaffRoomsScreen;
