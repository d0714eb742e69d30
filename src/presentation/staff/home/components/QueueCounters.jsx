import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Row from '../../../../components/layout/Row';
import { shortCount } from '../../../../components/pills/CountBadge';
import IconBadge from '../../../../components/pills/IconBadge';
import Text from '../../../../components/text/Text';
import { radius, space, tones } from '../../../../constants/theme';

const QUEUES = [
  { queue: 'threads', route: 'StaffInbox', icon: 'chatbubbles', tone: 'success' },
  { queue: 'applications', route: 'StaffApplications', icon: 'storefront', tone: 'accent' },
  { queue: 'files', route: 'StaffDomiciliations', icon: 'business', tone: 'lagoon' },
];

const QueueCounters = ({ counts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="sm" align="stretch">
      {QUEUES.map(({ queue, route, icon, tone }) => {
        const name = t(`staff.places.${route}`);
        const waiting = shortCount(counts[queue]);
        return (
          <Touchable
            key={queue}
            aria-label={t('staff.queue', { name, waiting })}
            onPress={() => navigation.navigate(route)}
            style={[styles.counter, { backgroundColor: tones[tone].tint }]}
          >
            <IconBadge solid icon={icon} tone={tone} size="sm" />
            <Text variant="title">{waiting}</Text>
            <Text variant="pill" color={tones[tone].color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
});

export default QueueCounters;
