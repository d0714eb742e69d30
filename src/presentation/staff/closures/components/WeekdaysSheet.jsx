import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import Menu from '../../../../components/cards/Menu';
import CheckRow from '../../../../components/inputs/CheckRow';
import Field from '../../../../components/inputs/Field';
import Sheet from '../../../../components/modals/Sheet';
import { setOpenWeekdays } from '../../../../lib/closures';
import { useAction } from '../../../../lib/core/useAction';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { message } from '../../../../utils/rules';
import { toggled } from '../../../../utils/toggled';
import { weekdayName, WEEKDAYS } from './closureWords';

const schema = object({ weekdays: array().min(1, message('centre.closures.oneWeekday')) });

const WeekdaysSheet = ({ weekdays, onSaved, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { weekdays });
  const {
    field: { value: open, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'weekdays' });
  const save = useAction(setOpenWeekdays, { onSuccess: onSaved });

  return (
    <Sheet
      title={t('centre.closures.weekdays')}
      subtitle={t('centre.closures.weekdaysHint')}
      onClose={onClose}
      footer={
        <ActionButton
          action={save}
          label={t('common.save')}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <Field error={error?.message} hint={t('centre.closures.nothingCancelled')}>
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
    </Sheet>
  );
};

export default WeekdaysSheet;
