import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../../../components/buttons/Button';
import ChoiceField from '../../../../components/inputs/ChoiceField';
import TextField from '../../../../components/inputs/TextField';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { deleteExtra, ROOM_LIMITS, saveExtra } from '../../../../lib/staffRooms';
import { formatMoneyInput } from '../../../../utils/format';
import { amountRule, REQUIRED, requiredText } from '../../../../utils/rules';
import ChipsField from '../../../shared/rooms/ChipsField';

const schema = object({
  name: requiredText(MAX_LENGTH.name),
  price: amountRule({ maxCents: ROOM_LIMITS.extraCents }).required(REQUIRED),
});

/** Edits `extra`, or adds one that every room offers at first. */
const ExtraSheet = ({ extra, rooms, onClose }) => {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const valuesOf = (record) => ({
    name: record?.name ?? '',
    price: formatMoneyInput(record?.price_cents),
    isPerPerson: record?.per_person ?? false,
    roomIds: record?.room_ids ?? rooms.map(({ id }) => id),
  });
  const form = useEditForm(schema, extra, valuesOf, `extra:${extra?.id ?? 'new'}`, {
    describe: {
      roomIds: (ids) => rooms.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', '),
    },
  });
  const field = (name) => ({ form, name, label: t(`staffRooms.extras.form.${name}`) });

  return (
    <FormSheet
      title={t(extra ? 'staffRooms.extras.edit' : 'staffRooms.extras.add')}
      form={form}
      perform={saveExtra}
      done={t('common.saved')}
      onClose={onClose}
    >
      <TextField
        {...field('name')}
        placeholder={t('staffRooms.extras.examples')}
        hint={t('staffRooms.extras.form.nameHint')}
      />
      <TextField
        {...field('price')}
        kind="amount"
        unit={t('centre.units.eurosHt')}
        hint={extra && t('staffRooms.rooms.form.priceHint')}
      />
      <ChoiceField
        {...field('isPerPerson')}
        options={[
          { value: false, label: t('staffRooms.extras.form.perBooking') },
          { value: true, label: t('staffRooms.extras.form.perPerson') },
        ]}
      />
      <ChipsField
        {...field('roomIds')}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {extra && (
        <Button
          small
          variant="danger"
          label={t('staffRooms.extras.delete.open')}
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('staffRooms.rooms.delete.title', { name: extra.name })}
          text={t('staffRooms.extras.delete.text')}
          confirmLabel={t('common.delete')}
          perform={() => deleteExtra(extra.id)}
          done={t('staffRooms.extras.delete.done')}
          onDone={onClose}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
};

export default ExtraSheet;
