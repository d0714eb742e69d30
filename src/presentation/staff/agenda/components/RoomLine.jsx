import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { radius, size } from '../../../../constants/theme';
import RoomPhoto from '../../../shared/rooms/RoomPhoto';
import DayCells from './DayCells';

/** One room's day, under its name. */
const RoomLine = ({ room, onTap }) => {
  const { t } = useTranslation();
  const isHit = room.bookings.some(({ slot }) => room.slots[slot] === 'closed');
  return (
    <>
      <Divider />
      <Stack gap="sm">
        <Row gap="sm">
          <RoomPhoto room={room} style={styles.photo} />
          <Text variant="label" fill numberOfLines={2}>
            {room.name}
          </Text>
          {isHit && <StatusPill tone="danger" label={t('staffRooms.agenda.closed')} />}
          {!room.active && <StatusPill label={t('staffRooms.rooms.hidden')} />}
          <IconText icon="people-outline" color="hint">
            {room.capacity}
          </IconText>
        </Row>
        <Row gap="sm" align="stretch">
          <DayCells room={room} day={room} onTap={onTap} />
        </Row>
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({
  photo: { width: size.iconBadge.sm, height: size.icon.lg, borderRadius: radius.xs },
});

export default RoomLine;
