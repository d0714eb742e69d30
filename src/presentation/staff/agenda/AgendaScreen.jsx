import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { useIsWide } from '../../../components/layout/useIsWide';
import QueryView from '../../../components/lists/QueryView';
import { useViewer } from '../../../lib/home';
import { useAgenda } from '../../../lib/staffAgenda';
import { mondayOf } from '../../../utils/time';
import BlockSheet from './components/BlockSheet';
import BlockedSheet from './components/BlockedSheet';
import BookForClientSheet from './components/BookForClientSheet';
import DayBoard from './components/DayBoard';
import GoToDateSheet from './components/GoToDateSheet';
import ToPrepare from './components/ToPrepare';
import WeekBoard from './components/WeekBoard';
import WeekStrip from './components/WeekStrip';

const SHEETS = { book: BookForClientSheet, block: BlockSheet, blocked: BlockedSheet };

const AgendaScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const today = viewer.data?.today;
  const date = route.params?.date ?? today;
  const isWide = useIsWide();
  const agenda = useAgenda(date && isWide ? mondayOf(date) : date, isWide);
  const [tapped, setTapped] = useState(null);
  const [jumping, setJumping] = useState(false);

  const show = (day) => navigation.setParams({ date: day });
  const Board = isWide ? WeekBoard : DayBoard;
  const TappedSheet = SHEETS[tapped?.sheet];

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
        {(board) => (
          <ScrollBody query={agenda} tabIndex={0} usesWidth>
            <ToPrepare board={board} today={today} />
            {board.rooms.length > 0 ? (
              <Board board={board} onTap={setTapped} />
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
      {tapped && (
        <TappedSheet
          {...tapped}
          onBlock={() => setTapped({ ...tapped, sheet: 'block' })}
          onClose={() => setTapped(null)}
        />
      )}
      {jumping && <GoToDateSheet date={date} onChange={show} onClose={() => setJumping(false)} />}
    </Screen>
  );
};

export default AgendaScreen;
