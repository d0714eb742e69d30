import { useController } from 'react-hook-form';

import Choices from './Choices';

const ChoiceField = ({ form, name, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Choices
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default ChoiceField;
