import { StyleSheet, View } from 'react-native';

import { opacity, size, space } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import IconBadge from '../pills/IconBadge';
import Icon from '../text/Icon';
import Text from '../text/Text';

/** A `pill` goes under the text, where it leaves a long label its width; `trailing` goes beside it. */
const MenuRow = ({ icon, tone, label, detail, pill, trailing, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.row, props.disabled && styles.disabled]} {...props}>
      <IconBadge icon={icon} tone={tone} size="sm" />
      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="hint">
            {detail}
          </Text>
        )}
        {Boolean(pill) && <View style={styles.pill}>{pill}</View>}
      </View>
      {trailing}
      {Boolean(props.onPress) && <Icon name="chevron-forward" size="sm" color="outline" />}
    </Surface>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.iconBadge.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  pill: { alignItems: 'flex-start', paddingTop: space.xs },
  disabled: { opacity: opacity.disabled },
});

export default MenuRow;
