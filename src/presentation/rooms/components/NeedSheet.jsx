import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../../components/buttons/Button';
import ChoiceField from '../../../components/inputs/ChoiceField';
import Sheet from '../../../components/modals/Sheet';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { SLOTS } from '../../../lib/rooms';
import { integerRule } from '../../../utils/rules';
import ChipsField from '../../shared/rooms/ChipsField';
import PeopleField from '../../shared/rooms/PeopleField';
import { equipmentLook } from '../../shared/rooms/equipment';
import CalendarField from './CalendarField';

const MAX_PEOPLE = 1000;

const schema = object({
  date: string().nullable(),
  slot: string().nullable(),
  people: integerRule(1, MAX_PEOPLE),
});

/** "Tuesday morning, 8 people, a projector". Each part is optional. */
const NeedSheet = ({ need, offer: { bookable, equipment }, onSearch, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { ...need, people: String(need.people ?? '') });

  const search = form.handleSubmit((values) => {
    onSearch(values);
    onClose();
  });

  return (
    <Sheet
      title={t('rooms.need.title')}
      onClose={onClose}
      footer={<Button icon="search" label={t('rooms.need.search')} onPress={search} />}
    >
      <CalendarField form={form} name="date" bookable={bookable} />
      <ChoiceField
        form={form}
        name="slot"
        label={t('rooms.slot')}
        options={[
          { value: null, label: t('rooms.need.any') },
          ...SLOTS.map((value) => ({ value, label: t(`common.slots.${value}`) })),
        ]}
      />
      <PeopleField form={form} name="people" max={MAX_PEOPLE} optional />
      {equipment.length > 0 && (
        <ChipsField
          form={form}
          name="equipment"
          label={t('rooms.need.equipment')}
          optional
          options={equipment.map((value) => ({ value, ...equipmentLook(value) }))}
        />
      )}
    </Sheet>
  );
};

export default NeedSheet;
