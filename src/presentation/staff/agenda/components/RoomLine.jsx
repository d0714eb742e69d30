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
import BookedCell from './BookedCell';
import FreeCell from './FreeCell';
import IdleCell from './IdleCell';

export const HALVES = ['AM', 'PM'];

/** One room's day: a cell for each half, or a single one when the whole day is booked or closed. */
const RoomLine = ({ room, onBook }) => {
  const { t } = useTranslation();
  const bookingOf = (slot) => room.bookings.find((booking) => booking.slot === slot);
  const isEmpty = room.bookings.length === 0;
  const shutLabel =
    (room.closed && t('staffRooms.agenda.closed')) ||
    (!room.active && t('staffRooms.rooms.hidden'));

  const cell = (slot) => {
    const name = `${room.name}, ${t(`common.slots.${slot}`)}`;
    if (bookingOf(slot)) return <BookedCell name={name} booking={bookingOf(slot)} />;
    if (room.free_slots.includes(slot))
      return <FreeCell name={name} onPress={() => onBook(slot)} />;
    if (!shutLabel) return <IdleCell label={t('staffRooms.agenda.free')} />;
    return <IdleCell locked label={[shutLabel, room.closure_reason].filter(Boolean).join(' · ')} />;
  };

  return (
    <>
      <Divider />
      <Stack gap="sm">
        <Row gap="sm">
          <RoomPhoto room={room} style={styles.photo} />
          <Text variant="label" fill numberOfLines={2}>
            {room.name}
          </Text>
          {Boolean(shutLabel) && !isEmpty && (
            <StatusPill tone={room.closed ? 'danger' : 'neutral'} label={shutLabel} />
          )}
          <IconText icon="people-outline" color="hint">
            {room.capacity}
          </IconText>
        </Row>
        <Row gap="sm" align="stretch">
          {(bookingOf('DAY') || (room.closed && isEmpty) ? ['DAY'] : HALVES).map((slot) => (
            <Row key={slot} fill align="stretch">
              {cell(slot)}
            </Row>
          ))}
        </Row>
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({
  photo: { width: size.iconBadge.sm, height: size.icon.lg, borderRadius: radius.xs },
});

export default RoomLine;
