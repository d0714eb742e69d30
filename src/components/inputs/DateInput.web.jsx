import { useState } from 'react';

import { colors, size, typography } from '../../constants/theme';
import InputFrame from './InputFrame';

const DateInput = ({ label, mode, value, onChange, min, max, invalid, trailing }) => {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame focused={focused} invalid={invalid}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min ?? undefined}
        max={max ?? undefined}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={inputStyle}
      />
      {trailing}
    </InputFrame>
  );
};

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: size.touch,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
  fontSize: typography.input.fontSize,
};

export default DateInput;
