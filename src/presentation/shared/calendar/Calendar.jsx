import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { radius, space } from '../../../constants/theme';
import { capitalize, formatDate } from '../../../utils/format';
import { addDays, weekdayOf } from '../../../utils/time';
import DayCell, { GRID_FONT_SCALE } from './DayCell';

const PAGE_DAYS = 30;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/**
 * `days` in pages of about 30, turned to the one that holds `focus`. With `several` they are ticked
 * rather than chosen, and those that `isOff` cannot be.
 */
const Calendar = ({ days, focus, selected, several, isOff, onSelect, children }) => {
  const { t } = useTranslation();
  const length = Math.ceil(days.length / Math.max(1, Math.round(days.length / PAGE_DAYS)));
  const focusIndex = days.findIndex(({ date }) => date === focus);
  const focusPage = Math.max(0, Math.floor(focusIndex / length));
  const [view, setView] = useState({ focus, page: focusPage });
  if (!several && focusIndex >= 0 && focus !== view.focus) setView({ focus, page: focusPage });

  const shown = days.slice(view.page * length, (view.page + 1) * length);
  const from = shown[0].date;
  const until = shown.at(-1).date;
  const blanks = weekdayOf(from) - 1;
  const title = t(several ? 'rooms.calendar.tick' : 'rooms.calendar.title');
  const turn = (step) => setView({ ...view, page: view.page + step });

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('rooms.calendar.earlier')}
          disabled={view.page === 0}
          onPress={() => turn(-1)}
        />
        <View style={styles.titles}>
          <Text variant="cardTitle" role="heading" align="center">
            {title}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('rooms.calendar.range', { from, until })}
          </Text>
        </View>
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('rooms.calendar.later')}
          disabled={until === days.at(-1).date}
          onPress={() => turn(1)}
        />
      </Row>
      {children}
      <View
        testID="dense-grid"
        role={several ? 'group' : 'radiogroup'}
        aria-label={title}
        style={styles.grid}
      >
        {WEEK.map((index) => (
          <Text
            key={index}
            aria-hidden
            variant="pill"
            color="hint"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            style={[styles.column, styles.weekday]}
          >
            {capitalize(formatDate(addDays(from, index - blanks), 'shortWeekday'))}
          </Text>
        ))}
        {WEEK.slice(0, blanks).map((index) => (
          <View key={index} style={styles.column} />
        ))}
        {shown.map((day) => (
          <View key={day.date} style={styles.column}>
            <DayCell
              day={day}
              several={several}
              selected={selected.includes(day.date)}
              off={isOff?.(day)}
              onPress={() => onSelect(day.date)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm, borderRadius: radius.tile },
  titles: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never pushes Sunday onto the next line.
  column: { width: '14.28%', padding: space.xxs / 2 },
  weekday: { paddingBottom: space.xs },
});

export default Calendar;
