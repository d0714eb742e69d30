import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import ChoiceField from '../../../../components/inputs/ChoiceField';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { SLOTS } from '../../../../lib/rooms';
import { addClosure } from '../../../../lib/staffClosures';
import { requiredText } from '../../../../utils/rules';
import { slotName } from '../../../shared/rooms/slotWords';

const schema = object({ reason: requiredText(MAX_LENGTH.reason) });

/** Takes a half-day or a day of one room off sale, with a note. */
const BlockSheet = ({ room, day, slot, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = day;
  const form = useSchemaForm(schema, { reason: '' }, `block:${room.id}:${date}:${slot}`, {
    given: { slot },
  });

  return (
    <FormSheet
      title={t('staffRooms.blocks.title')}
      subtitle={t('staffRooms.agenda.roomOnDay', { room: room.name, date })}
      form={form}
      perform={(values, write) =>
        addClosure({ ...values, roomId: room.id, startDate: date }, write)
      }
      submitLabel={t('staffRooms.blocks.add')}
      done={t('staffRooms.blocks.done')}
      onDone={({ id, bookings_hit: hit }) =>
        hit > 0 && navigation.navigate('StaffBookingsHit', { closureId: id })
      }
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="slot"
        label={t('rooms.slot')}
        options={SLOTS.map((value) => ({
          value,
          label: slotName(value),
          disabled: !day.idle_slots.includes(value),
        }))}
      />
      <TextField
        form={form}
        name="reason"
        label={t('staffRooms.blocks.note')}
        placeholder={t('staffRooms.blocks.noteExample')}
        hint={t('staffRooms.closures.form.reasonHint')}
      />
    </FormSheet>
  );
};

export default BlockSheet;
