import { useController } from 'react-hook-form';

import Row from '../layout/Row';
import Chip from './Chip';
import Field from './Field';

/** One choice among `options`, each `{ value, label, icon }`. */
const ChoiceField = ({ form, name, options, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <Row wrap gap="sm" role="radiogroup" aria-label={props.label}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
            {...option}
          />
        ))}
      </Row>
    </Field>
  );
};

export default ChoiceField;
