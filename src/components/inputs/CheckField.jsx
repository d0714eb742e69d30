import { useController } from 'react-hook-form';

import CheckRow from './CheckRow';
import Field from './Field';

const CheckField = ({ form, name, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message}>
      <CheckRow checked={Boolean(field.value)} onChange={field.onChange} {...props} />
    </Field>
  );
};

export default CheckField;
