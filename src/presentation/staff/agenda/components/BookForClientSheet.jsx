import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import Card from '../../../../components/cards/Card';
import PriceRows from '../../../../components/cards/PriceRows';
import { showSuccess } from '../../../../components/feedback/toast';
import ChoiceField from '../../../../components/inputs/ChoiceField';
import Sheet from '../../../../components/modals/Sheet';
import IconText from '../../../../components/text/IconText';
import { bookForClient } from '../../../../lib/agenda';
import { useAction } from '../../../../lib/core/useAction';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { message } from '../../../../utils/rules';
import ClientField from '../../clients/components/ClientField';

const SLOTS = ['AM', 'PM', 'DAY'];

const schema = object({
  client: mixed().required(message('centre.agenda.clientRequired')),
  slot: string().required(),
});

const BookForClientSheet = ({ room, date, slot: tappedSlot, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { client: null, slot: tappedSlot },
    `staff-booking:${room.id}:${date}:${tappedSlot}`,
  );
  const slot = useWatch({ control: form.control, name: 'slot' });
  const price = slot === 'DAY' ? room.day_price : room.half_day_price;

  const book = useAction((values) => bookForClient({ ...values, room, date, price }), {
    onSuccess: (_booking, { client }) => {
      form.discardDraft();
      showSuccess(t('centre.agenda.booked', { name: client.full_name }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('centre.agenda.bookFor')}
      subtitle={t('centre.agenda.roomOnDay', { room: room.name, date })}
      onClose={onClose}
      footer={
        <ActionButton
          action={book}
          label={t('centre.agenda.confirm', { amount: price.ttc_cents })}
          onPress={form.handleSubmit(book.run)}
        />
      }
    >
      <ClientField form={form} name="client" />
      <ChoiceField
        form={form}
        name="slot"
        label={t('centre.agenda.slot')}
        aside={t(`common.slotHours.${slot}`)}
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
        {t('centre.agenda.bookHint')}
      </IconText>
    </Sheet>
  );
};

export default BookForClientSheet;
