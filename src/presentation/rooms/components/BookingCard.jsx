import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/buttons/Button';
import Touchable from '../../../components/buttons/Touchable';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { colors, radius, space } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';
import InvoicePill from '../../shared/invoices/InvoicePill';
import BookingPill, { bookingTone } from './BookingPill';
import SlotSummary from './SlotSummary';

const BookingCard = ({ booking, onOpen, onCancel }) => {
  const { t } = useTranslation();
  const { room, date, slot, invoice } = booking;
  return (
    <Card stripe={bookingTone(booking)}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <SlotSummary
          room={room}
          date={date}
          slot={slot}
          trailing={<Icon name="chevron-forward" size="sm" color="outline" />}
        >
          <BookingPill booking={booking} />
        </SlotSummary>
        <Row wrap gap="sm" style={styles.invoice}>
          <Text variant="caption" color="secondary" style={styles.number}>
            {invoice.number}
          </Text>
          <Text variant="label">{formatMoney(invoice.total_ttc_cents)}</Text>
          <InvoicePill invoice={invoice} />
        </Row>
      </Touchable>
      {booking.can_cancel && (
        <Row>
          <Text variant="caption" color="hint" fill>
            {t('rooms.terms.freeUntil', { until: booking.cancel_until })}
          </Text>
          <Button small variant="danger" label={t('rooms.cancel.short')} onPress={onCancel} />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.md },
  invoice: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.page },
  number: { flexGrow: 1 },
});

export default BookingCard;
