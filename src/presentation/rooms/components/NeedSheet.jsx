import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import ChoiceField from '../../../components/inputs/ChoiceField';
import TextField from '../../../components/inputs/TextField';
import Row from '../../../components/layout/Row';
import Sheet from '../../../components/modals/Sheet';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { SLOTS } from '../../../lib/rooms';
import { integerRule } from '../../../utils/rules';
import CalendarField from './calendar/CalendarField';

const MAX_PEOPLE = 1000;

const schema = object({
  date: string().nullable(),
  slot: string().nullable(),
  people: integerRule(1, MAX_PEOPLE),
});

/** "Tuesday morning, 8 people". Each part is optional. */
const NeedSheet = ({ need, bookable, onSearch, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { ...need, people: String(need.people ?? '') });

  const addPeople = (step) => {
    const people = Math.min((parseInt(form.getValues('people'), 10) || 0) + step, MAX_PEOPLE);
    form.setValue('people', people > 0 ? String(people) : '', { shouldValidate: true });
  };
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
      <TextField
        form={form}
        name="people"
        kind="digits"
        icon="people-outline"
        label={t('rooms.need.people')}
        optional
        trailing={
          <Row gap="xs">
            <IconButton
              variant="secondary"
              icon="remove"
              label={t('rooms.need.fewer')}
              onPress={() => addPeople(-1)}
            />
            <IconButton
              variant="secondary"
              icon="add"
              label={t('rooms.need.more')}
              onPress={() => addPeople(1)}
            />
          </Row>
        }
      />
    </Sheet>
  );
};

export default NeedSheet;
