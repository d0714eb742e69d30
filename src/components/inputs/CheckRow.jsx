import { StyleSheet } from 'react-native';

import { opacity, size, space } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Stack from '../layout/Stack';
import Icon from '../text/Icon';
import Text from '../text/Text';

const CheckRow = ({ label, detail, checked, onChange, children, ...props }) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={[styles.row, props.disabled && styles.disabled]}
    {...props}
  >
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size="lg"
      color={checked ? 'primary' : 'outline'}
    />
    <Stack gap="xxs" fill align="flex-start">
      <Text variant="strong">{label}</Text>
      {Boolean(detail) && (
        <Text variant="caption" color="hint">
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.sm,
  },
  disabled: { opacity: opacity.disabled },
});

export default CheckRow;
