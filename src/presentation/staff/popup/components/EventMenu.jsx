import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import CountBadge from '../../../../components/pills/CountBadge';

const EventMenu = ({ page: { event, pending_applications: pending, waiting } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opening = (route, params) => () =>
    navigation.navigate(route, { eventId: event.id, ...params });
  return (
    <Menu>
      <MenuRow
        icon="map"
        tone="accent"
        label={t('popup.map.title')}
        onPress={opening('StaffMap')}
      />
      <MenuRow
        icon="ticket"
        tone="warning"
        label={t('popup.queue.title')}
        trailing={<CountBadge count={pending} />}
        onPress={opening('StaffApplications', { title: event.title })}
      />
      {waiting > 0 && (
        <MenuRow
          icon="hourglass"
          label={t('popup.waiting.title')}
          detail={t('popup.waiting.count', { count: waiting })}
          onPress={opening('StaffWaitingList')}
        />
      )}
      {event.total_spots > 0 && event.phase !== 'cancelled' && (
        <MenuRow
          icon="clipboard"
          tone="success"
          label={t('popup.roster.title')}
          detail={t('popup.roster.exhibitors', { count: event.allocated_spots })}
          onPress={opening('StaffRoster')}
        />
      )}
    </Menu>
  );
};

export default EventMenu;
