import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, size, space, typography } from '../../constants/theme';
import Text from '../text/Text';
import InputFrame from './InputFrame';

const LINE_HEIGHT = typography.body.lineHeight;

/**
 * A bare text box. Forms use TextField, which adds the label and the error. A multiline one starts
 * at `rows` lines and grows with its text: iOS keeps the caret above the keyboard only in a box that
 * does not scroll by itself.
 */
const Input = ({
  label,
  icon,
  unit,
  trailing,
  invalid,
  rows = 3,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  const lines = props.multiline && [
    styles.multiline,
    { minHeight: rows * LINE_HEIGHT + 2 * space.md },
  ];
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
        scrollEnabled={!props.multiline || Boolean(style?.maxHeight)}
        style={[styles.input, lines, style]}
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
  // Phones grow a text box by themselves; a browser needs fieldSizing.
  multiline: { textAlignVertical: 'top', fieldSizing: 'content' },
  unit: { flexShrink: 0, paddingRight: space.sm },
});

export default Input;
