import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import Text from '../text/Text';

export const shortCount = (count) => (count > 99 ? '99+' : count);

const CountBadge = ({ count }) =>
  count > 0 && (
    <View style={styles.badge}>
      <Text variant="pill" color="inverse">
        {shortCount(count)}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: size.badge,
    minHeight: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});

export default CountBadge;
