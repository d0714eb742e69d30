import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import CheckRow from '../../../../components/inputs/CheckRow';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';
import { capitalize, formatDate } from '../../../../utils/format';
import InvoicePill from '../../../shared/invoices/InvoicePill';

const BookingHitCard = ({ booking, ticked, onToggle, onOpen }) => {
  const { t } = useTranslation();
  const name = booking.client?.full_name ?? t('common.deletedAccount');
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Stack fill>
          <CheckRow label={name} checked={ticked} onChange={onToggle}>
            <Text variant="caption" color="secondary">
              {`${capitalize(formatDate(booking.date, 'shortDay'))} · ${t(`common.slots.${booking.slot}`)}`}
            </Text>
            <Text variant="caption" color="hint">
              {booking.room_name}
            </Text>
            <InvoicePill invoice={booking.invoice} />
          </CheckRow>
        </Stack>
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('staffRooms.hits.open', { name })}
          onPress={onOpen}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingHorizontal: space.md },
});

export default BookingHitCard;
