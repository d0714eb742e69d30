import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import InvoicePill from '../../shared/invoices/InvoicePill';
import ListCard from './ListCard';

const BookingCard = ({ booking, isNew, onCancel }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, date, slot, invoice } = booking;
  return (
    <ListCard
      booking={booking}
      dates={[date]}
      slot={slot}
      caption={invoice.number}
      cents={invoice.total_ttc_cents}
      pill={<InvoicePill invoice={invoice} />}
      isNew={isNew}
      onOpen={() => navigation.navigate('Booking', { bookingId: id })}
    >
      {booking.can_cancel && (
        <Row>
          <Text variant="caption" color="hint" fill>
            {t('rooms.terms.freeUntil', { until: booking.cancel_until })}
          </Text>
          <Button small variant="danger" label={t('rooms.cancel.short')} onPress={onCancel} />
        </Row>
      )}
    </ListCard>
  );
};

export default BookingCard;
