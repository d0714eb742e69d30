import { useController } from 'react-hook-form';

import Chip from '../../../components/inputs/Chip';
import Field from '../../../components/inputs/Field';
import Row from '../../../components/layout/Row';
import { toggled } from '../../../utils/toggled';

/** Any number of `options`, each `{ value, label, icon }`. Children go under them. */
const ChipsField = ({ form, name, options, children, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <Row wrap gap="sm" role="group" aria-label={props.label}>
        {options.map(({ value, label, icon = 'add' }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={field.value.includes(value) ? 'checkmark' : icon}
            selected={field.value.includes(value)}
            onPress={() => field.onChange(toggled(field.value, value))}
          />
        ))}
      </Row>
      {children}
    </Field>
  );
};

export default ChipsField;
