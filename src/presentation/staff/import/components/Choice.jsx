import Chip from '../../../../components/inputs/Chip';
import Field from '../../../../components/inputs/Field';
import Row from '../../../../components/layout/Row';

/** One choice among `options`, outside any form. */
const Choice = ({ options, labelOf, value, onChange, ...field }) => (
  <Field {...field}>
    <Row wrap gap="sm" role="radiogroup" aria-label={field.label}>
      {options.map((option) => (
        <Chip
          key={labelOf(option)}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  </Field>
);

export default Choice;
