import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  colors,
  gradients,
  opacity,
  radius,
  shadows,
  size,
  space,
  tones,
} from '../../constants/theme';
import Icon from '../text/Icon';
import Text from '../text/Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: colors.inverse, tint: colors.primary },
  secondary: tones.primary,
  neutral: tones.neutral,
  danger: tones.danger,
  destructive: { color: colors.inverse, tint: colors.danger },
  link: { color: colors.primary, tint: colors.clear },
};

/** `small` suits cards; `fill` shares a row with other buttons. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  small,
  fill,
  busy,
  disabled,
  style,
  ...props
}) => {
  const { color, tint } = VARIANTS[variant];
  const isSmall = small || variant === 'link';
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[
        styles.button,
        { backgroundColor: tint },
        isSmall && styles.small,
        isPrimary && !isSmall && !disabled && shadows.button,
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isPrimary && <LinearGradient colors={gradients.primary} style={styles.gradient} />}
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && Boolean(icon) && <Icon name={icon} color={color} />}
      <Text variant={isSmall ? 'label' : 'cardTitle'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.control },
});

export default Button;
