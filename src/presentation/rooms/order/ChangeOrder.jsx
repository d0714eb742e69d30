import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../constants/theme';
import { moveBooking } from '../../../lib/bookings';
import { useEditForm } from '../../../lib/core/useEditForm';
import Shelf from '../../shared/rooms/Shelf';
import { orderSchema, orderValues } from '../../shared/rooms/orderForm';
import { dayAndSlot, dotted } from '../../shared/rooms/slotWords';
import { useOrder } from '../../shared/rooms/useOrder';
import ChangeBar from './ChangeBar';
import OrderPage from './OrderPage';
import RoomChip from './RoomChip';

/** A booking on its calendar, in the room `roomId` or else its own, ready to be changed. */
const ChangeOrder = ({ query, roomId, onRoom, onDone }) => {
  const { t } = useTranslation();
  const { booking, room, rooms, days } = query.data;
  const isOwnRoom = room.id === booking.room.id;
  const calendar = {
    ...query.data,
    days: days.map((day) =>
      isOwnRoom && day.date === booking.date ? { ...day, current: booking.slot } : day,
    ),
  };
  const form = useEditForm(
    orderSchema(calendar),
    booking,
    orderValues,
    `booking-change:${booking.id}`,
  );
  const order = useOrder(form, calendar, moveBooking, {
    label: dotted(t('rooms.change.title'), dayAndSlot(booking)),
    done: (moved) => [t('rooms.change.done'), dotted(dayAndSlot(moved), moved.room.name)],
    onSuccess: onDone,
    onRecovered: onDone,
  });

  // Once told of someone else's change, the person may confirm their own over it.
  useEffect(() => {
    if (
      order.action.error?.code === 'booking_changed' &&
      form.getBasis().was.revision !== booking.revision
    )
      form.rebase({ values: orderValues(booking), was: booking }, form.getChanges());
  });

  const chooseRoom = ({ id }) => {
    if (order.isSent) return;
    order.action.reset();
    onRoom(id === booking.room.id ? undefined : id);
  };
  const isChanged = form.isEdited || !isOwnRoom || order.isSent;

  return (
    <OrderPage
      order={order}
      query={query}
      staysPut={!form.isEdited}
      bar={
        isChanged && Boolean(order.slot) && !query.isPlaceholderData && <ChangeBar order={order} />
      }
      intro={
        <View style={styles.rooms}>
          <Shelf title={t('rooms.room.title')} role="radiogroup" aria-label={t('rooms.room.title')}>
            {rooms.map((other) => (
              <RoomChip
                key={other.id}
                role="radio"
                room={other}
                slot={order.slot}
                selected={other.id === (roomId ?? booking.room.id)}
                onPress={() => chooseRoom(other)}
              />
            ))}
          </Shelf>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ rooms: { paddingVertical: space.sm } });

export default ChangeOrder;
