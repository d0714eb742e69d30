import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import { useRoomCalendar } from '../../lib/rooms';
import CalendarView from './order/CalendarView';
import NewOrder from './order/NewOrder';

const RoomScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useRoomCalendar(route.params.roomId);
  return (
    <Screen title={query.data?.room.name ?? t('rooms.room.title')}>
      <CalendarView
        query={query}
        refused={{
          title: t('rooms.room.unavailable'),
          action: { label: t('rooms.room.others'), onPress: () => navigation.popTo('Rooms') },
        }}
      >
        {/* A link to another slot, followed while this screen is open, starts a new order. */}
        <NewOrder key={JSON.stringify(route.params)} query={query} opening={route.params} />
      </CalendarView>
    </Screen>
  );
};

export default RoomScreen;
