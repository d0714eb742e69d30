import Row from '../layout/Row';
import Chip from './Chip';
import Field from './Field';

/** One choice among `options`, each `{ value, label, icon }`. Forms use ChoiceField. */
const Choices = ({ options, value: chosen, onChange, ...field }) => (
  <Field {...field}>
    <Row wrap gap="sm" role="radiogroup" aria-label={field.label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          selected={value === chosen}
          onPress={() => onChange(value)}
          {...option}
        />
      ))}
    </Row>
  </Field>
);

export default Choices;
