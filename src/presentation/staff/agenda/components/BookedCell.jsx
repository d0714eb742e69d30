import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Row from '../../../../components/layout/Row';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { size, space, tones } from '../../../../constants/theme';
import InvoicePill from '../../../shared/invoices/InvoicePill';
import { invoiceTone } from '../../../shared/invoices/standing';
import { cellStyles } from './cellStyles';

/** Who booked and whether they paid, in the colour of the invoice. It opens the booking. */
const BookedCell = ({ name, booking, compact }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, invoice } = booking;
  const { color, tint } = tones[invoiceTone(invoice)];

  return (
    <Touchable
      accessibilityHint={name}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      style={[cellStyles.cell, styles.booked, { backgroundColor: tint }]}
    >
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.who}>
        <Row gap="xs">
          <Text
            variant={compact ? 'pill' : 'label'}
            numberOfLines={compact && booking.slot !== 'DAY' ? 1 : 2}
            fill
          >
            {client?.full_name ?? t('common.deletedAccount')}
          </Text>
          {booking.extras.length > 0 && <Icon name="cafe" size="xs" color={color} />}
        </Row>
        {!compact && Boolean(client?.company_name) && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {client.company_name}
          </Text>
        )}
      </View>
      <InvoicePill invoice={invoice} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  booked: { paddingLeft: size.stripe, paddingRight: 0, paddingBottom: space.xs },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.stripe },
  who: { paddingHorizontal: space.sm },
});

export default BookedCell;
