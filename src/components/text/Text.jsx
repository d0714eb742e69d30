import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typography } from '../../constants/theme';

const MAX_FONT_SCALE = 2;

/** `variant` and `color` name entries of the theme. `fill` takes the free width of a row. */
const Text = ({ variant = 'body', color = 'text', align, fill, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles.text,
      typography[variant],
      { color: colors[color] ?? color, textAlign: align },
      fill && styles.fill,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flex: 1 },
});

export default Text;
