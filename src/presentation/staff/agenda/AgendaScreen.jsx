import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useViewer } from '../../../lib/home';
import { useAgenda } from '../../../lib/staffAgenda';
import BookForClientSheet from './components/BookForClientSheet';
import DayBoard from './components/DayBoard';
import GoToDateSheet from './components/GoToDateSheet';
import WeekStrip from './components/WeekStrip';

const AgendaScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const today = viewer.data?.today;
  const date = route.params?.date ?? today;
  const agenda = useAgenda(date);
  const [chosen, setChosen] = useState(null);
  const [jumping, setJumping] = useState(false);

  const show = (day) => navigation.setParams({ date: day });
  // Looked up afresh, so that the sheet follows a change of price or a slot just taken.
  const chosenRoom = agenda.data?.rooms.find(({ id }) => id === chosen?.room.id) ?? chosen?.room;

  return (
    <Screen
      title={t('staffRooms.agenda.title')}
      action={
        date !== today && (
          <IconButton
            variant="secondary"
            icon="today-outline"
            label={t('staffRooms.agenda.backToToday')}
            onPress={() => show(undefined)}
          />
        )
      }
      toolbar={
        date && (
          <WeekStrip
            date={date}
            today={today}
            loads={agenda.week}
            onChange={show}
            onJump={() => setJumping(true)}
          />
        )
      }
    >
      <QueryView query={date ? agenda : viewer}>
        {(day) => (
          <ScrollBody query={agenda} tabIndex={0}>
            {day.rooms.length > 0 ? (
              <DayBoard day={day} onBook={setChosen} />
            ) : (
              <EmptyState
                icon="calendar-outline"
                title={t('staffRooms.rooms.empty.title')}
                text={t('staffRooms.agenda.noRooms')}
                action={{
                  icon: 'add',
                  label: t('staffRooms.rooms.add'),
                  onPress: () => navigation.navigate('StaffRoom'),
                }}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {chosen && (
        <BookForClientSheet
          room={chosenRoom}
          date={chosen.date}
          slot={chosen.slot}
          onClose={() => setChosen(null)}
        />
      )}
      {jumping && <GoToDateSheet date={date} onChange={show} onClose={() => setJumping(false)} />}
    </Screen>
  );
};

export default AgendaScreen;
