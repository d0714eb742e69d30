import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { SLOT_HOURS } from '../../../constants/terms';
import { addToCalendar } from '../../../lib/bookingsCalendar';
import { useAction } from '../../../lib/core/useAction';
import { useViewer } from '../../../lib/home';
import { capitalize, formatDate } from '../../../utils/format';
import BookingPill, { standingOf } from './BookingPill';
import CoverCard from './CoverCard';

const BookingTicket = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const share = useAction(() => addToCalendar([booking.event]), {
    refresh: false,
    done: (isAdded) => isAdded && t('rooms.booking.addedToCalendar'),
  });
  const { room, date, slot, again_on: againOn } = booking;
  const isAhead = booking.is_own && standingOf(booking) === 'confirmed';

  const bookAgain = () =>
    navigation.navigate('Room', { roomId: room.id, slot, ...(againOn && { date: againOn }) });

  return (
    <CoverCard room={room}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading" role="heading">
          {room.name}
        </Text>
        <BookingPill booking={booking} />
      </Row>
      <Stack gap="sm">
        <IconText icon="calendar-outline" variant="strong" color="text">
          {capitalize(formatDate(date, 'longDate'))}
        </IconText>
        <IconText icon="time-outline" variant="body">
          {`${t(`common.slots.${slot}`)} · ${SLOT_HOURS[slot]}`}
        </IconText>
        {booking.is_own && Boolean(centre?.address) && (
          <IconText icon="location-outline" variant="body" selectable>
            {centre.address}
          </IconText>
        )}
      </Stack>
      <ErrorNotice error={share.error} />
      {(isAhead || booking.can_book_again) && (
        <Row wrap gap="sm">
          {isAhead && (
            <Button
              small
              fill
              variant="secondary"
              label={t('rooms.booking.addToCalendar')}
              busy={share.busy}
              onPress={share.run}
            />
          )}
          {booking.can_book_again && (
            <Button small fill label={t('rooms.booking.again')} onPress={bookAgain} />
          )}
        </Row>
      )}
    </CoverCard>
  );
};

export default BookingTicket;
