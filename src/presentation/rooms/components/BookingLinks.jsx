import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';

/** From a booking to its series, and to the same slot on a later week. */
const BookingLinks = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { room, slot, series_id: seriesId, again_on: date } = booking;
  if (!seriesId && !booking.can_book_again) return null;
  return (
    <Menu>
      {seriesId && (
        <MenuRow
          icon="copy-outline"
          label={t('rooms.series.partOf', { count: booking.series_size })}
          onPress={() => navigation.navigate('Series', { seriesId }, { pop: true })}
        />
      )}
      {booking.can_book_again && (
        <MenuRow
          icon="repeat"
          label={t('rooms.booking.again')}
          onPress={() =>
            navigation.navigate('Room', { roomId: room.id, slot, ...(date && { date }) })
          }
        />
      )}
    </Menu>
  );
};

export default BookingLinks;
