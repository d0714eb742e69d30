import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Chip from '../../../../components/inputs/Chip';
import Field from '../../../../components/inputs/Field';
import Input from '../../../../components/inputs/Input';
import Row from '../../../../components/layout/Row';
import { ROOM_LIMITS } from '../../../../lib/staffRooms';
import { toggled } from '../../../../utils/toggled';

/** The usual equipment to tick, and a box for anything else, held in the form as `typedName`. */
const EquipmentField = ({ form, name, typedName, label }) => {
  const { t } = useTranslation();
  const {
    field: { value: chosen, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [atFirst] = useState(chosen);
  const { value: typed, onChange: setTyped } = useController({
    control: form.control,
    name: typedName,
  }).field;
  const offered = new Set([
    ...t('staffRooms.rooms.form.usualEquipment').split(', '),
    ...atFirst,
    ...chosen,
  ]);

  const addTyped = () => {
    const item = typed.trim();
    if (item && !chosen.includes(item)) onChange([...chosen, item]);
    setTyped('');
  };

  return (
    <Field label={label} optional error={error?.message}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {[...offered].map((item) => (
          <Chip
            key={item}
            role="checkbox"
            label={item}
            icon={chosen.includes(item) ? 'checkmark' : 'add'}
            selected={chosen.includes(item)}
            onPress={() => onChange(toggled(chosen, item))}
          />
        ))}
      </Row>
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
    </Field>
  );
};

export default EquipmentField;
