import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Input from '../../../../components/inputs/Input';
import { ROOM_LIMITS } from '../../../../lib/staffRooms';
import ChipsField from '../../../shared/rooms/ChipsField';
import { equipmentLook, STANDARD_EQUIPMENT, toEquipment } from '../../../shared/rooms/equipment';

/** The usual equipment to tick, and a box for anything else, held in the form as `typedName`. */
const EquipmentField = ({ form, name, typedName, label }) => {
  const { t } = useTranslation();
  const { value: chosen, onChange } = useController({ control: form.control, name }).field;
  const [atFirst] = useState(chosen);
  const { value: typed, onChange: setTyped } = useController({
    control: form.control,
    name: typedName,
  }).field;
  const offered = new Set([...STANDARD_EQUIPMENT, ...atFirst, ...chosen]);

  const addTyped = () => {
    const item = toEquipment(typed.trim());
    if (item && !chosen.includes(item)) onChange([...chosen, item]);
    setTyped('');
  };

  return (
    <ChipsField
      form={form}
      name={name}
      label={label}
      optional
      options={[...offered].map((value) => ({ value, ...equipmentLook(value) }))}
    >
      <Input
        label={t('staffRooms.rooms.form.otherEquipment')}
        placeholder={t('staffRooms.rooms.form.otherEquipment')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        maxLength={ROOM_LIMITS.equipmentLength}
        trailing={
          Boolean(typed) && (
            <IconButton
              variant="secondary"
              icon="add"
              label={t('staffRooms.rooms.form.addEquipment')}
              onPress={addTyped}
            />
          )
        }
      />
    </ChipsField>
  );
};

export default EquipmentField;
