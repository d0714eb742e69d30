import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';

import Card from '../../../../components/cards/Card';
import PriceRows from '../../../../components/cards/PriceRows';
import ChoiceField from '../../../../components/inputs/ChoiceField';
import FormSheet from '../../../../components/modals/FormSheet';
import IconText from '../../../../components/text/IconText';
import { SLOT_HOURS } from '../../../../constants/terms';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { slotPrice, SLOTS } from '../../../../lib/rooms';
import { bookForClient } from '../../../../lib/staffAgenda';
import { message } from '../../../../utils/rules';
import ClientField from '../../../shared/clients/ClientField';

const schema = object({
  client: mixed().required(message('staffRooms.agenda.clientRequired')),
  slot: string().required(),
});

const BookForClientSheet = ({ room, date, slot: tappedSlot, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {}, `staff-booking:${room.id}:${date}:${tappedSlot}`, {
    // Each opening is another caller, so nothing comes back from a draft.
    given: { client: null, slot: tappedSlot },
  });
  const slot = useWatch({ control: form.control, name: 'slot' });
  const price = slotPrice(room, slot);

  return (
    <FormSheet
      title={t('staffRooms.agenda.bookFor')}
      subtitle={t('staffRooms.agenda.roomOnDay', { room: room.name, date })}
      onClose={onClose}
      form={form}
      perform={(values, write) => bookForClient({ ...values, room, date, price }, write)}
      submitLabel={t('staffRooms.agenda.confirm', { amount: price.ttc_cents })}
      done={(_booking, { client }) => t('staffRooms.agenda.booked', { name: client.full_name })}
    >
      <ClientField form={form} name="client" />
      <ChoiceField
        form={form}
        name="slot"
        label={t('staffRooms.agenda.slot')}
        aside={SLOT_HOURS[slot]}
        options={SLOTS.map((value) => ({
          value,
          label: t(`common.slots.${value}`),
          disabled: !room.free_slots.includes(value),
        }))}
      />
      <Card>
        <PriceRows price={price} />
      </Card>
      <IconText icon="mail-outline" color="hint">
        {t('staffRooms.agenda.bookHint')}
      </IconText>
    </FormSheet>
  );
};

export default BookForClientSheet;
