import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { SLOT_HOURS } from '../../../../constants/terms';

const TodayMenu = ({ counts, bookings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu title={t('staff.menus.rooms')}>
      <MenuRow
        icon="calendar-outline"
        label={t('staff.places.StaffAgenda')}
        detail={t('staff.bookingsToday', { count: counts.bookings })}
        onPress={() => navigation.navigate('StaffAgenda')}
      />
      {bookings.map(({ id, room, slot, client }) => (
        <MenuRow
          key={id}
          icon="time-outline"
          tone="neutral"
          label={client?.full_name ?? t('common.deletedAccount')}
          detail={`${SLOT_HOURS[slot]} · ${room.name}`}
          onPress={() => navigation.navigate('Booking', { bookingId: id })}
        />
      ))}
    </Menu>
  );
};

export default TodayMenu;
