import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import Menu from '../../../../components/cards/Menu';
import CheckRow from '../../../../components/inputs/CheckRow';
import Field from '../../../../components/inputs/Field';
import FormSheet from '../../../../components/modals/FormSheet';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { setOpenWeekdays } from '../../../../lib/staffClosures';
import { message } from '../../../../utils/rules';
import { toggled } from '../../../../utils/toggled';
import { weekdayName, WEEKDAYS } from './closureWords';

const schema = object({ weekdays: array().min(1, message('staffRooms.closures.oneWeekday')) });

const valuesOf = (centre) => ({ weekdays: centre.open_weekdays });

const WeekdaysSheet = ({ weekdays, onSaved, onClose }) => {
  const { t } = useTranslation();
  const form = useEditForm(schema, { open_weekdays: weekdays }, valuesOf, 'weekdays');
  const {
    field: { value: open, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'weekdays' });

  return (
    <FormSheet
      title={t('staffRooms.closures.weekdays')}
      subtitle={t('staffRooms.closures.weekdaysHint')}
      onClose={onClose}
      form={form}
      perform={setOpenWeekdays}
      onDone={onSaved}
    >
      <Field error={error?.message} hint={t('staffRooms.closures.nothingCancelled')}>
        <Menu>
          {WEEKDAYS.map((weekday) => (
            <CheckRow
              key={weekday}
              label={weekdayName(weekday)}
              checked={open.includes(weekday)}
              onChange={() => onChange(toggled(open, weekday))}
            />
          ))}
        </Menu>
      </Field>
    </FormSheet>
  );
};

export default WeekdaysSheet;
