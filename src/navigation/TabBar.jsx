import { StyleSheet, View } from 'react-native';

import Touchable from '../components/buttons/Touchable';
import { useIsWide } from '../components/layout/useIsWide';
import CountBadge from '../components/pills/CountBadge';
import Icon from '../components/text/Icon';
import Text from '../components/text/Text';
import { colors, radius, shadows, size, space } from '../constants/theme';
import { useTabs } from './useTabs';

const TabBar = ({ section, state, navigation, insets }) => {
  const tabs = useTabs(section, state.routeNames[state.index]);
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, label, count, selected, access }) => {
        const color = selected ? 'primary' : 'hint';
        return (
          <Touchable
            key={name}
            {...access}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size="lg" color={color} />
            <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
              {label}
            </Text>
            <View style={[styles.dot, selected && styles.selectedDot]} />
            <View style={styles.badge}>
              <CountBadge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    ...shadows.bar,
    flexDirection: 'row',
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingTop: space.xs,
  },
  dot: { width: space.xs, height: space.xs, borderRadius: radius.round },
  selectedDot: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
});

export default TabBar;
