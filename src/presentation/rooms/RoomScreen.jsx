import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import ErrorNotice from '../../components/feedback/ErrorNotice';
import BottomBar from '../../components/layout/BottomBar';
import Divider from '../../components/layout/Divider';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { space } from '../../constants/theme';
import AlternativesBar from './components/AlternativesBar';
import PriceBar from './components/PriceBar';
import RoomIntro from './components/RoomIntro';
import SlotPicker from './components/SlotPicker';
import WeeklySheet from './components/WeeklySheet';
import Calendar from './components/calendar/Calendar';
import Legend from './components/calendar/Legend';
import { useSlotChoice } from './components/useSlotChoice';

const RoomScreen = ({ route }) => {
  const { t } = useTranslation();
  const { availability, book, day, offer, lost, chooseDay, chooseSlot, moveTo, turnPage } =
    useSlotChoice(route.params);
  const [repeating, setRepeating] = useState(null);
  const scroller = useRef(null);
  const animated = !useReducedMotion();

  // The slots end the page. They are kept in view as they appear, and as a bar rises under them.
  const showSlots = () => day && scroller.current?.scrollToEnd({ animated });

  const footer = offer ? (
    <PriceBar offer={offer} book={book} />
  ) : lost ? (
    <AlternativesBar lost={lost} people={route.params.people} onDate={moveTo} />
  ) : (
    book.error && (
      <BottomBar>
        <ErrorNotice error={book.error} />
      </BottomBar>
    )
  );

  return (
    <Screen title={availability.data?.room.name ?? t('rooms.room.title')} footer={footer}>
      <QueryView query={availability}>
        {({ room, days, bookable }) => (
          <ScrollBody
            ref={scroller}
            query={availability}
            onLayout={showSlots}
            onContentSizeChange={showSlots}
            style={[styles.page, footer && styles.aboveBar]}
          >
            <RoomIntro room={room} />
            <Calendar
              days={days}
              bookable={bookable}
              selected={day?.date}
              loading={availability.isPlaceholderData && availability.isFetching}
              onSelect={(next) => {
                chooseDay(next);
                showSlots();
              }}
              onPage={turnPage}
            >
              <Legend />
              <Divider />
            </Calendar>
            {day && (
              <SlotPicker
                room={room}
                day={day}
                selected={offer?.slot}
                onSelect={chooseSlot}
                onRepeat={offer && !book.sent ? () => setRepeating(offer) : undefined}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {repeating && <WeeklySheet offer={repeating} onClose={() => setRepeating(null)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { gap: space.xs, paddingTop: 0 },
  aboveBar: { paddingBottom: space.md },
});

export default RoomScreen;
