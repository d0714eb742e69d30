import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import CheckRow from '../../../../components/inputs/CheckRow';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';
import InvoicePill from '../../../shared/invoices/InvoicePill';
import { dayAndSlot } from '../../../shared/rooms/slotWords';

const BookingHitCard = ({ booking, ticked, onToggle, onOpen }) => {
  const { t } = useTranslation();
  const name = booking.client?.full_name ?? t('common.deletedAccount');
  const details = (
    <>
      <Text variant="caption" color="secondary">
        {dayAndSlot(booking)}
      </Text>
      <Text variant="caption" color="hint">
        {booking.room_name}
      </Text>
      <Row wrap gap="xs">
        <InvoicePill invoice={booking.invoice} />
        {booking.honoured_before && (
          <StatusPill tone="primary" label={t('staffRooms.hits.isHonoured')} />
        )}
      </Row>
    </>
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        {booking.honoured ? (
          <Stack gap="xxs" fill style={styles.settled}>
            <Text variant="strong">{name}</Text>
            {details}
          </Stack>
        ) : (
          <Stack fill>
            <CheckRow label={name} checked={ticked} onChange={onToggle}>
              {details}
            </CheckRow>
          </Stack>
        )}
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
  settled: { paddingVertical: space.sm },
});

export default BookingHitCard;
