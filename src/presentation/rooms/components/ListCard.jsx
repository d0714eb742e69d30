import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { colors, radius, size, space } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';
import BookingPill, { bookingTone } from './BookingPill';
import SlotSummary from './SlotSummary';

/** A booking or a series in My bookings: when and where, then its money. Children go underneath. */
const ListCard = ({ booking, dates, slot, caption, cents, pill, isNew, onOpen, children }) => (
  <Card stripe={bookingTone(booking)} style={isNew && styles.new}>
    <Touchable onPress={onOpen} style={styles.summary}>
      <SlotSummary
        room={booking.room}
        dates={dates}
        slot={slot}
        trailing={<Icon name="chevron-forward" size="sm" color="outline" />}
      >
        <BookingPill booking={booking} />
      </SlotSummary>
      <Row wrap gap="sm" style={styles.money}>
        <Text variant="caption" color="secondary" style={styles.caption}>
          {caption}
        </Text>
        <Text variant="label">{formatMoney(cents)}</Text>
        {pill}
      </Row>
    </Touchable>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  new: { borderWidth: size.border, borderColor: colors.success },
  summary: { gap: space.md },
  money: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.page },
  caption: { flexGrow: 1 },
});

export default ListCard;
