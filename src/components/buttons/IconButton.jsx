import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, opacity, radius, shadows, size, tones } from '../../constants/theme';
import Icon from '../text/Icon';
import Touchable from './Touchable';

const VARIANTS = {
  raised: { color: colors.text, tint: colors.card },
  primary: { color: colors.inverse, tint: colors.primary },
  secondary: tones.primary,
  danger: tones.danger,
  plain: { color: colors.secondary, tint: colors.clear },
};

const IconButton = ({ icon, label, variant = 'raised', busy, disabled, ...props }) => {
  const { color, tint } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={Boolean(disabled || busy)}
      style={[
        styles.button,
        { backgroundColor: tint },
        variant === 'raised' && shadows.card,
        disabled && styles.disabled,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: opacity.disabled },
});

export default IconButton;
