import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import CheckRow from '../../../../components/inputs/CheckRow';
import Field from '../../../../components/inputs/Field';
import { toggled } from '../../../../utils/toggled';

/** Days to tick among `options`, each `{ value, label, detail }`. */
const TickList = ({ form, name, options }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message} hint={t('staffRooms.closures.nothingCancelled')}>
      <Menu>
        {options.map(({ value, ...option }) => (
          <CheckRow
            key={option.label}
            checked={field.value.includes(value)}
            onChange={() => field.onChange(toggled(field.value, value).sort())}
            {...option}
          />
        ))}
      </Menu>
    </Field>
  );
};

export default TickList;
