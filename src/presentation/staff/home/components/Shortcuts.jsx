import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import IconBadge from '../../../../components/pills/IconBadge';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';

const SHORTCUTS = [
  { route: 'StaffAgenda', icon: 'calendar-outline', tone: 'primary' },
  { route: 'StaffNewInvoice', icon: 'receipt-outline', tone: 'warning' },
  { route: 'StaffClients', icon: 'people-outline', tone: 'success' },
  { route: 'StaffPost', icon: 'mail-outline', tone: 'lagoon' },
];

/** What the desk does most often. */
const Shortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ route, ...look }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <IconBadge {...look} />
          <Text variant="pill" color="secondary">
            {t(`staff.shortcuts.${route}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  shortcut: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: space.sm },
});

export default Shortcuts;
