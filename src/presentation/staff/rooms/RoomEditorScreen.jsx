import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/lists/QueryView';
import { useStaffRooms } from '../../../lib/staffRooms';
import RoomForm from './components/RoomForm';

/** Edits the room `roomId`, or adds one when there is none. */
const RoomEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const roomId = route.params?.roomId;
  const rooms = useStaffRooms({ enabled: Boolean(roomId) });
  const room = rooms.data?.items.find(({ id }) => id === roomId);

  if (!roomId) {
    return (
      <Screen title={t('staffRooms.rooms.new')}>
        <RoomForm onSaved={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen title={t('staffRooms.rooms.edit')}>
      <QueryView query={rooms}>
        {() =>
          room ? (
            <RoomForm room={room} onSaved={navigation.goBack} />
          ) : (
            <EmptyState
              icon="easel-outline"
              title={t('common.loadFailed')}
              text={t('errors.not_found')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default RoomEditorScreen;
