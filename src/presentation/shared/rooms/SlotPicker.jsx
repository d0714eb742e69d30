import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { size, space } from '../../../constants/theme';
import { slotPrice, SLOTS } from '../../../lib/rooms';
import { capitalize, formatDate } from '../../../utils/format';
import { markOf } from '../calendar/markOf';
import SlotChip from './SlotChip';
import WeekSpans, { SPANS } from './WeekSpans';
import { listDates } from './slotWords';

/** The chosen day or dates, over their slots. `canRepeat` offers to tick them week after week. */
const SlotPicker = ({ order, canRepeat }) => {
  const { t } = useTranslation();
  const { day, dates, ticked, leftOut, weeks } = order;

  // Among several dates, a slot is on offer while it is free on any of them.
  const stateOf = (slot) => {
    const states = ticked.map((date) => order.stateOf(date, slot));
    return states.includes('free') ? 'free' : (states[0] ?? 'free');
  };

  return (
    <Stack gap="sm">
      <Row gap="xs" style={[styles.header, day && styles.oneLine]}>
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" role="heading">
            {day
              ? capitalize(formatDate(day.date, 'longDay'))
              : t('rooms.dates.count', { count: dates.length })}
          </Text>
          {!day && (
            <Text variant="caption" color="secondary">
              {listDates(dates) || t('rooms.dates.hint')}
            </Text>
          )}
          {!day && leftOut.length > 0 && (
            <Text variant="caption" color="warning">
              {t('rooms.dates.leftOutList', { dates: listDates(leftOut) })}
            </Text>
          )}
        </Stack>
        {canRepeat && order.isReady && !weeks && (
          <Button
            variant="link"
            icon="repeat"
            label={t('rooms.weekly.open')}
            aria-label={t('rooms.weekly.title')}
            onPress={() => order.repeat(SPANS[0])}
            style={styles.repeat}
          />
        )}
      </Row>
      {Boolean(weeks) && ticked.length > 0 && <WeekSpans order={order} />}
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('rooms.slot')}>
        {SLOTS.map((slot) => (
          <SlotChip
            key={slot}
            slot={slot}
            isFree={stateOf(slot) === 'free'}
            mark={markOf({ ...day, slots: { [slot]: stateOf(slot) } }, slot)}
            price={slotPrice(order.calendar.room, slot)}
            selected={slot === order.slot && (order.isReady || !day)}
            onPress={() => order.chooseSlot(slot)}
          />
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  oneLine: { marginVertical: -space.xs },
  repeat: { paddingHorizontal: space.xs },
});

export default SlotPicker;
