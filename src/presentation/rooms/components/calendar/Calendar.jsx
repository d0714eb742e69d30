import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { opacity, radius, space } from '../../../../constants/theme';
import { capitalize, formatDate } from '../../../../utils/format';
import { addDays, weekdayOf } from '../../../../utils/time';
import DayCell, { GRID_FONT_SCALE } from './DayCell';

export const PAGE_DAYS = 30;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** One page of the `bookable` dates, in weeks. `onPage` gets the first date of the page wanted. */
const Calendar = ({ days, bookable, selected, loading, onSelect, onPage, children }) => {
  const { t } = useTranslation();
  const from = days[0].date;
  const until = days[days.length - 1].date;
  const blanks = weekdayOf(from) - 1;

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('rooms.calendar.earlier')}
          disabled={from <= bookable.first}
          onPress={() => onPage(addDays(from, -PAGE_DAYS))}
        />
        <View style={styles.titles}>
          <Text variant="cardTitle" role="heading" align="center">
            {t('rooms.calendar.title')}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('rooms.calendar.range', { from, until })}
          </Text>
        </View>
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('rooms.calendar.later')}
          disabled={until >= bookable.last}
          onPress={() => onPage(addDays(from, PAGE_DAYS))}
        />
      </Row>
      {children}
      <View
        testID="dense-grid"
        role="radiogroup"
        aria-label={t('rooms.calendar.title')}
        aria-busy={loading}
        style={[styles.grid, loading && styles.loading]}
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
        {days.map((day) => (
          <View key={day.date} style={styles.column}>
            <DayCell day={day} selected={day.date === selected} onPress={() => onSelect(day)} />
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
  loading: { opacity: opacity.disabled, pointerEvents: 'none' },
  // Just under a seventh, so that rounding never pushes Sunday onto the next line.
  column: { width: '14.28%', padding: space.xxs / 2 },
  weekday: { paddingBottom: space.xs },
});

export default Calendar;
