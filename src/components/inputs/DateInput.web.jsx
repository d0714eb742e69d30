import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, size, typography } from '../../constants/theme';
import DateText from './DateText';
import InputFrame from './InputFrame';

/** The browser's own field shows only while in use: it may put the month before the day. */
const DateInput = ({ label, icon, mode, value, onChange, min, max, invalid, trailing }) => {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame icon={icon} focused={focused} invalid={invalid}>
      <View style={styles.value}>
        {!focused && <DateText mode={mode} value={value} />}
        <input
          type={mode}
          aria-label={label}
          value={value ?? ''}
          min={min ?? undefined}
          max={max ?? undefined}
          onChange={(event) => onChange(event.target.value || null)}
          onClick={(event) => event.target.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, opacity: focused ? 1 : 0 }}
        />
      </View>
      {trailing}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});

const inputStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
  fontSize: typography.input.fontSize,
};

export default DateInput;
