import { useTranslation } from 'react-i18next';

import Menu from '../../components/cards/Menu';
import MenuRow from '../../components/cards/MenuRow';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { phoneTimeOf, useOpenEvents } from '../../lib/popup';
import EventCard from './components/EventCard';

const EventsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const events = useOpenEvents();

  return (
    <Screen title={t('popup.events.title')}>
      <QueryList
        query={events}
        header={
          <Menu>
            <MenuRow
              icon="ticket"
              tone="accent"
              label={t('popup.applications.title')}
              onPress={() => navigation.navigate('Applications')}
            />
          </Menu>
        }
        renderItem={(event) => (
          <EventCard
            event={event}
            closesAt={phoneTimeOf(event.apply_deadline, events)}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
          />
        )}
        empty={{
          icon: 'storefront-outline',
          tone: 'accent',
          title: t('popup.events.empty.title'),
          text: t('popup.events.empty.text'),
          action: {
            label: t('popup.events.empty.action'),
            onPress: () =>
              navigation.navigate('NewThread', { subject: t('popup.events.empty.subject') }),
          },
        }}
      />
    </Screen>
  );
};

export default EventsScreen;
