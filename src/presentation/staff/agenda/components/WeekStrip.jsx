import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import { useIsWide } from '../../../../components/layout/useIsWide';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { size, space } from '../../../../constants/theme';
import { capitalize, formatDate } from '../../../../utils/format';
import { addDays, mondayOf } from '../../../../utils/time';
import { ROOM_COLUMN } from './WeekBoard';
import WeekDay from './WeekDay';

const WEEK_DAYS = 7;

/** The week of `date`, from Monday. `loads` holds each day's booked and free half-days. */
const WeekStrip = ({ date, today, loads, onChange, onJump }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const monday = mondayOf(date);
  const days = Array.from({ length: WEEK_DAYS }, (_, index) => addDays(monday, index));
  const month = capitalize(formatDate(date, 'monthYear'));

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('staffRooms.agenda.previousWeek')}
          onPress={() => onChange(addDays(date, -WEEK_DAYS))}
        />
        <Touchable
          aria-label={`${month}, ${t('staffRooms.agenda.goTo')}`}
          onPress={onJump}
          style={styles.month}
        >
          <Text variant="cardTitle">{month}</Text>
          <Icon name="caret-down" size="xs" color="primary" />
        </Touchable>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('staffRooms.agenda.nextWeek')}
          onPress={() => onChange(addDays(date, WEEK_DAYS))}
        />
      </Row>
      <View
        role={isWide ? undefined : 'tablist'}
        testID="dense-grid"
        style={[styles.days, isWide && styles.overBoard]}
      >
        {days.map((day) => (
          <WeekDay
            key={day}
            day={day}
            load={loads?.[day]}
            selected={day === (isWide ? today : date)}
            isToday={day === today}
            onPress={isWide ? undefined : () => onChange(day)}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs, paddingTop: 0 },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
  },
  days: { flexDirection: 'row' },
  // Each day then heads its column of the week's board.
  overBoard: { gap: space.xs, paddingLeft: ROOM_COLUMN + space.md, paddingRight: space.sm },
});

export default WeekStrip;
