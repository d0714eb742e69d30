import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '../buttons/IconButton';
import DateInput from './DateInput';
import Field from './Field';

/** Holds `YYYY-MM-DD`, or `HH:mm` when `mode` is time; null when blank. */
const DateField = ({ form, name, mode = 'date', min, max, ...props }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field error={error?.message} {...props}>
      <DateInput
        label={props.label}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        mode={mode}
        value={value}
        onChange={onChange}
        min={min}
        max={max}
        invalid={Boolean(error)}
        trailing={
          props.optional &&
          Boolean(value) && (
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clear')}
              onPress={() => onChange(null)}
            />
          )
        }
      />
    </Field>
  );
};

export default DateField;
