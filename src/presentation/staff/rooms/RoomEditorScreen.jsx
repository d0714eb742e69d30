import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/lists/QueryView';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { deleteRoom, useStaffRooms } from '../../../lib/staffRooms';
import RoomForm from './components/RoomForm';

/** Edits the room `roomId`, or adds one when there is none. */
const RoomEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const roomId = route.params?.roomId;
  const rooms = useStaffRooms();
  const [deleting, setDeleting] = useState(null);
  const items = rooms.data?.items ?? [];
  const room = items.find(({ id }) => id === roomId);
  const leave = () => navigation.goBack();
  const form = (
    <RoomForm room={room} others={items.filter((other) => other !== room)} onSaved={leave} />
  );

  if (!roomId) return <Screen title={t('staffRooms.rooms.new')}>{form}</Screen>;
  return (
    <Screen
      title={t('staffRooms.rooms.edit')}
      action={
        room?.can_delete && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t('staffRooms.rooms.delete.open')}
            onPress={() => setDeleting(room)}
          />
        )
      }
    >
      <QueryView query={rooms}>
        {() =>
          room ? (
            form
          ) : (
            <EmptyState
              icon="easel-outline"
              title={t('common.loadFailed')}
              text={t('errors.not_found')}
            />
          )
        }
      </QueryView>
      {deleting && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('staffRooms.rooms.delete.title', { name: deleting.name })}
          text={t('staffRooms.rooms.delete.text')}
          confirmLabel={t('common.delete')}
          // The form's own key, so that its unsaved changes go with the room.
          writeKey={`room:${roomId}`}
          perform={() => deleteRoom(roomId)}
          done={t('staffRooms.rooms.delete.done')}
          onDone={leave}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
};

export default RoomEditorScreen;
