import { useWatch } from 'react-hook-form';

import Chip from '../../../components/inputs/Chip';
import Row from '../../../components/layout/Row';

/** Common answers that fill a text field in one tap. */
const Suggestions = ({ form, name, options }) => {
  const value = useWatch({ control: form.control, name });
  return (
    <Row wrap gap="sm">
      {options.map((option) => (
        <Chip
          key={option}
          role="button"
          label={option}
          selected={option === value}
          onPress={() => form.setValue(name, option, { shouldValidate: true })}
        />
      ))}
    </Row>
  );
};

export default Suggestions;
