import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { colors, gradients, radius, shadows, size, space } from '../../../constants/theme';
import RoomPhoto from '../../shared/rooms/RoomPhoto';

const RoomBanner = ({ room, tag, title, detail, onPress }) => (
  <Touchable onPress={onPress} style={styles.banner}>
    <RoomPhoto room={room} style={StyleSheet.absoluteFill} />
    <Row style={styles.tag}>
      <StatusPill tone="primary" label={tag} />
    </Row>
    <LinearGradient colors={gradients.overPhoto} locations={[0, 0.45, 1]} style={styles.caption}>
      <Stack gap="xxs" fill>
        <Text variant="section" color="inverse" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="inverse">
          {detail}
        </Text>
      </Stack>
      <IconBadge icon="arrow-forward" size="sm" />
    </LinearGradient>
  </Touchable>
);

const styles = StyleSheet.create({
  banner: {
    ...shadows.card,
    minHeight: size.banner,
    justifyContent: 'space-between',
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.primaryDeep,
  },
  tag: { padding: space.md },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    paddingTop: space.huge,
  },
});

export default RoomBanner;
