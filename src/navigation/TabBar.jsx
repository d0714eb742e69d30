import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../components/buttons/Touchable';
import CountBadge from '../components/pills/CountBadge';
import Icon from '../components/text/Icon';
import Text from '../components/text/Text';
import { colors, radius, shadows, size, space } from '../constants/theme';
import { useBadges } from '../lib/home';
import { tabRoutes } from './routes';

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const badges = useBadges();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabRoutes.map(({ name, tab }, index) => {
        const selected = state.index === index;
        const color = selected ? 'primary' : 'hint';
        const label = t(`common.tabs.${name}`);
        const count = badges[tab.badge];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={
              count > 0 ? `${label}, ${t(`common.badges.${tab.badge}`, { count })}` : label
            }
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size="lg" color={color} />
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
