import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import QueryPlaceholder from '../../../../components/lists/QueryPlaceholder';
import Sheet from '../../../../components/modals/Sheet';
import IconText from '../../../../components/text/IconText';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { useRoomCalendar } from '../../../../lib/rooms';
import { bookForClient } from '../../../../lib/staffAgenda';
import { message } from '../../../../utils/rules';
import ClientField from '../../../shared/clients/ClientField';
import ConfirmButton from '../../../shared/rooms/ConfirmButton';
import ExtrasSheet from '../../../shared/rooms/ExtrasSheet';
import OrderCalendar from '../../../shared/rooms/OrderCalendar';
import OrderOptions from '../../../shared/rooms/OrderOptions';
import OrderWarnings from '../../../shared/rooms/OrderWarnings';
import PriceLines from '../../../shared/rooms/PriceLines';
import SlotPicker from '../../../shared/rooms/SlotPicker';
import { orderSchema, orderValues } from '../../../shared/rooms/orderForm';
import { dotted } from '../../../shared/rooms/slotWords';
import { useOrder } from '../../../shared/rooms/useOrder';

const CLIENT_RULE = { client: mixed().required(message('staffRooms.agenda.clientRequired')) };

const BookForClientSheet = ({ room, day, slot, onBlock, onClose }) => {
  const { t } = useTranslation();
  const { date } = day;
  const query = useRoomCalendar(room.id);
  const isLoaded = query.isFetchedAfterMount && query.data?.days.some((each) => each.date === date);
  // The agenda already knows enough to book the tapped day.
  const calendar = isLoaded ? query.data : { room, extras: query.data?.extras ?? [], days: [day] };
  const form = useSchemaForm(
    orderSchema(calendar).shape(CLIENT_RULE),
    {},
    `staff-booking:${room.id}:${date}:${slot}`,
    {
      // Each opening is another caller, so nothing comes back from a draft.
      given: { ...orderValues({ date, slot }), client: null },
    },
  );
  const order = useOrder(form, calendar, bookForClient, {
    label: dotted(t('staffRooms.agenda.bookFor'), room.name),
    done: (_booking, { client }) => t('staffRooms.agenda.booked', { name: client.full_name }),
    onSuccess: onClose,
    onRecovered: onClose,
  });
  const count = order.dates.length;

  return (
    <Sheet
      title={t('staffRooms.agenda.bookFor')}
      subtitle={room.name}
      onClose={onClose}
      footer={
        <>
          <OrderWarnings order={order} />
          <ConfirmButton
            order={order}
            label={t('staffRooms.agenda.confirm', { count, amount: count * order.price.ttc_cents })}
          />
        </>
      }
    >
      <ClientField form={form} name="client" />
      {order.several &&
        (isLoaded ? <OrderCalendar order={order} /> : <QueryPlaceholder query={query} cards={1} />)}
      <SlotPicker order={order} canRepeat={isLoaded} />
      <OrderOptions order={order} canRepeat />
      <Card title={count > 1 && t('staffRooms.agenda.eachDate')}>
        <PriceLines price={order.price} extras={order.extras} people={order.people} />
      </Card>
      {order.client && (
        <IconText icon="mail-outline" color="hint">
          {t(order.client.email ? 'staffRooms.agenda.bookHint' : 'staffRooms.agenda.noEmail')}
        </IconText>
      )}
      {!order.client && (
        <Button
          variant="link"
          icon="lock-closed-outline"
          label={t('staffRooms.blocks.instead')}
          onPress={onBlock}
        />
      )}
      {order.isEditingExtras && <ExtrasSheet order={order} />}
    </Sheet>
  );
};

export default BookForClientSheet;
