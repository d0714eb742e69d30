import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Frieze from '../components/brand/Frieze';
import Logo from '../components/brand/Logo';
import Touchable from '../components/buttons/Touchable';
import Row from '../components/layout/Row';
import Stack from '../components/layout/Stack';
import CountBadge from '../components/pills/CountBadge';
import Icon from '../components/text/Icon';
import Text from '../components/text/Text';
import { colors, radius, size, space } from '../constants/theme';
import { useTabs } from './useTabs';

const Place = ({ icon, label, count, selected, access, onPress }) => (
  <Touchable {...access} onPress={onPress} style={[styles.place, selected && styles.selected]}>
    <Icon name={icon} size="lg" color={selected ? 'primary' : 'hint'} />
    <Stack fill>
      <Text variant="strong" color={selected ? 'primary' : 'secondary'}>
        {label}
      </Text>
    </Stack>
    <CountBadge count={count} />
  </Touchable>
);

/** The staff's tabs on a wide window, where they stay beside every screen. */
const SideBar = ({ current, navigation }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const tabs = useTabs('StaffTabs', current);
  const open = (section, screen) => () =>
    navigation.dispatch(StackActions.popTo(section, { screen }));

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <Row gap="sm" style={[styles.roof, { paddingTop: top + space.lg }]}>
        <Logo />
        <Text variant="section" color="inverse">
          {t('common.appName')}
        </Text>
      </Row>
      <Frieze color="primaryDark" width={size.sideBar} />
      <ScrollView contentContainerStyle={styles.places}>
        <Stack role="tablist" aria-orientation="vertical" gap="xs">
          {tabs.map((tab) => (
            <Place key={tab.name} {...tab} onPress={open('StaffTabs', tab.name)} />
          ))}
        </Stack>
        <Place icon="home-outline" label={t('staff.leave')} onPress={open('Tabs', 'Home')} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    width: size.sideBar,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.lineStrong,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  roof: {
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
    backgroundColor: colors.primaryDark,
  },
  places: { flexGrow: 1, justifyContent: 'space-between', padding: space.md },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primaryTint },
});

export default SideBar;
