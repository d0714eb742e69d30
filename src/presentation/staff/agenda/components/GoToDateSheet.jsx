import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../../../components/buttons/Button';
import DateField from '../../../../components/inputs/DateField';
import Sheet from '../../../../components/modals/Sheet';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { REQUIRED } from '../../../../utils/rules';

const schema = object({ day: string().required(REQUIRED) });

const GoToDateSheet = ({ date, onChange, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { day: date });
  const go = ({ day }) => {
    onClose();
    onChange(day);
  };
  return (
    <Sheet
      title={t('staffRooms.agenda.goTo')}
      onClose={onClose}
      footer={<Button label={t('staffRooms.agenda.showDay')} onPress={form.handleSubmit(go)} />}
    >
      <DateField form={form} name="day" label={t('staffRooms.agenda.date')} />
    </Sheet>
  );
};

export default GoToDateSheet;
