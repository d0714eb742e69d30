import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BottomBar from '../../../components/layout/BottomBar';
import { bookRoom } from '../../../lib/bookings';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import OrderWarnings from '../../shared/rooms/OrderWarnings';
import { optionValues, orderSchema, timeValues } from '../../shared/rooms/orderForm';
import { dotted } from '../../shared/rooms/slotWords';
import { useOrder } from '../../shared/rooms/useOrder';
import AlternativesBar from './AlternativesBar';
import OrderPage from './OrderPage';
import PriceBar from './PriceBar';
import RoomIntro from './RoomIntro';
import TakenSlots from './TakenSlots';

/** Books one or several dates in a room, then leads to My bookings. */
const NewOrder = ({ query, opening }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { room } = query.data;
  const form = useSchemaForm(orderSchema(query.data), optionValues(opening), `booking:${room.id}`, {
    given: timeValues(opening),
  });
  const showBookings = ([first] = []) =>
    navigation.popTo('Tabs', {
      screen: 'Bookings',
      params: { period: 'upcoming', booked: first?.id },
    });

  const order = useOrder(form, query.data, bookRoom, {
    label: dotted(t('rooms.booking.title'), room.name),
    done: (_bookings, { dates }) => [
      t('rooms.booked', { count: dates.length }),
      t('rooms.bookedDetail', { count: dates.length, room: room.name, date: dates[0] }),
    ],
    onSuccess: showBookings,
    onRecovered: showBookings,
  });

  const { day, action } = order;
  // A saved copy may be days old, so only a fresh reply can say that the slot has gone.
  const isLost =
    order.stateOf(day?.date) === 'taken' && (action.error || query.isFetchedAfterMount);
  const bar =
    ((order.isReady || order.several) && <PriceBar order={order} />) ||
    (isLost && <AlternativesBar order={order} />) ||
    (action.error && (
      <BottomBar>
        <OrderWarnings order={order} />
      </BottomBar>
    ));

  return (
    <OrderPage order={order} query={query} intro={<RoomIntro room={room} />} bar={bar} canRepeat>
      {day && !order.isReady && <TakenSlots room={room} day={day} />}
    </OrderPage>
  );
};

export default NewOrder;
