import { useController } from 'react-hook-form';

import { formatNumber } from '../../utils/format';
import { lengthOf } from '../../utils/rules';
import Field from './Field';
import Input from './Input';

const PLAIN = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  email: { ...PLAIN, icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
  url: { ...PLAIN, icon: 'link-outline', inputMode: 'url' },
  amount: { inputMode: 'decimal', unit: '€' },
  digits: { inputMode: 'numeric' },
};

/** A form's text field. `kind` picks its keypad; `counter` shows the length against that limit. */
const TextField = ({ form, name, label, kind, optional, hint, counter, fill, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const text = value ?? '';
  const aside = counter && `${formatNumber(lengthOf(text))} / ${formatNumber(counter)}`;
  return (
    <Field
      label={label}
      optional={optional}
      aside={aside}
      hint={hint}
      error={error?.message}
      fill={fill}
    >
      <Input
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        {...KINDS[kind]}
        {...props}
      />
    </Field>
  );
};

export default TextField;
