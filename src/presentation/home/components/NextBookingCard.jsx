import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { radius, size, space } from '../../../constants/theme';
import { capitalize, formatDate } from '../../../utils/format';
import { daysBetween } from '../../../utils/time';
import RoomPhoto from '../../rooms/components/RoomPhoto';

const NextBookingCard = ({ booking, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nearDays = [t('home.today'), t('home.tomorrow')];
  const day =
    nearDays[daysBetween(today, booking.date)] ?? capitalize(formatDate(booking.date, 'longDay'));

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    >
      <Row>
        <RoomPhoto room={booking.room} style={styles.photo} />
        <Stack gap="xxs" fill>
          <Text variant="pill" color="primary">
            {t('home.nextBooking')}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {booking.room.name}
          </Text>
          <Text variant="caption" color="secondary">
            {day}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`common.slotHours.${booking.slot}`)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radius.tile },
  photo: { width: size.iconBadge.xl, height: size.iconBadge.xl, borderRadius: radius.md },
});

export default NextBookingCard;
