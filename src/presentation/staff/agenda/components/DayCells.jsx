import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Row from '../../../../components/layout/Row';
import { size } from '../../../../constants/theme';
import { HALVES } from '../../../../lib/rooms';
import { dayAndSlot, dotted, slotName } from '../../../shared/rooms/slotWords';
import BookedCell from './BookedCell';
import FreeCell from './FreeCell';
import IdleCell from './IdleCell';

/** A cell for each half of a room's day, or one when a single booking or closure fills it. */
const DayCells = ({ room, day, compact, onTap }) => {
  const { t } = useTranslation();
  const { date } = day;
  const bookingOf = (slot) => day.bookings.find((booking) => booking.slot === slot);
  const closureOf = (slot) => day.closures.find((closure) => [slot, 'DAY'].includes(closure.slot));
  const isWhole =
    bookingOf('DAY') ||
    (day.closed && day.bookings.length === 0 && closureOf('AM') === closureOf('PM'));

  const cell = (slot) => {
    const name = `${room.name}, ${compact ? dayAndSlot({ date, slot }) : slotName(slot)}`;
    const closure = closureOf(slot);
    const open = (sheet) => () => onTap({ sheet, room, day, slot, closure });

    if (bookingOf(slot))
      return <BookedCell name={name} booking={bookingOf(slot)} compact={compact} />;
    if (closure?.line)
      return (
        <IdleCell
          locked
          label={closure.reason}
          accessibilityHint={name}
          onPress={open('blocked')}
        />
      );
    if (day.slots[slot] === 'closed')
      return <IdleCell locked label={dotted(t('staffRooms.agenda.closed'), closure?.reason)} />;
    if (!room.active) return <IdleCell locked label={t('staffRooms.rooms.hidden')} />;
    if (!day.idle_slots.includes(slot))
      return <IdleCell label={compact ? slotName(slot) : t('staffRooms.agenda.free')} />;
    const canBook = day.free_slots.includes(slot);
    return (
      <FreeCell
        name={name}
        canBook={canBook}
        label={compact && slotName(slot)}
        onPress={open(canBook ? 'book' : 'block')}
      />
    );
  };

  return (isWhole ? ['DAY'] : HALVES).map((slot) => (
    <Row key={slot} fill={!compact} align="stretch" style={compact && styles.stacked}>
      {cell(slot)}
    </Row>
  ));
};

const styles = StyleSheet.create({ stacked: { flexGrow: 1, minHeight: size.control } });

export default DayCells;
