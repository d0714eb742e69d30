import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, size, space, typography } from '../../constants/theme';
import Text from '../text/Text';
import InputFrame from './InputFrame';

/** A bare text box. Forms use TextField, which adds the label and the error. */
const Input = ({ label, icon, unit, trailing, invalid, onFocus, onBlur, style, ...props }) => {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame icon={icon} focused={focused} invalid={invalid}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.hint}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {Boolean(unit) && (
        <Text variant="label" color="hint" style={styles.unit}>
          {unit}
        </Text>
      )}
      {trailing}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  // The frame shows the focus, in place of the browser's outline.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.md,
    paddingRight: space.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.touch * 2, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: space.sm },
});

export default Input;
