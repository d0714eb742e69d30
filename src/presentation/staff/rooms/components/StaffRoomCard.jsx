import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Icon from '../../../../components/text/Icon';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { radius, size, space } from '../../../../constants/theme';
import RoomPhoto from '../../../shared/rooms/RoomPhoto';

const StaffRoomCard = ({ room, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} onPress={onPress}>
      <Row>
        <RoomPhoto room={room} style={styles.photo} />
        <Stack gap="xs" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="caption" color="secondary">
            {t('staffRooms.rooms.prices', {
              half: room.half_day_price.ht_cents,
              day: room.day_price.ht_cents,
            })}
          </Text>
          <Row wrap gap="sm">
            <StatusPill
              tone={room.active ? 'success' : 'neutral'}
              label={t(room.active ? 'staffRooms.rooms.published' : 'staffRooms.rooms.hidden')}
            />
            <IconText icon="people-outline" color="hint">
              {room.capacity}
            </IconText>
          </Row>
        </Stack>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md },
  photo: {
    alignSelf: 'stretch',
    width: '28%',
    minHeight: size.iconBadge.xl,
    borderRadius: radius.md,
  },
});

export default StaffRoomCard;
