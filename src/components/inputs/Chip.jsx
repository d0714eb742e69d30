import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { colors, opacity, radius, size, space } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Icon from '../text/Icon';
import Text from '../text/Text';

/** A choice to tap. `role` is radio, checkbox, or button for one that opens something. */
const Chip = ({ label, icon, selected = false, role = 'radio', onPress, ...props }) => {
  const color = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        selectionAsync();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected, props.disabled && styles.disabled]}
      {...props}
    >
      {Boolean(icon) && <Icon name={icon} size="sm" color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.touch,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: size.border,
    borderColor: colors.lineStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: opacity.disabled },
});

export default Chip;
