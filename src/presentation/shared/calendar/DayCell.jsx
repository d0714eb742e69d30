import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Text from '../../../components/text/Text';
import { colors, radius, size, space, tones } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import { formatDate } from '../../../utils/format';
import DayMarks from './DayMarks';
import { isHeld, markOf } from './markOf';

// Seven columns leave no room for more.
export const GRID_FONT_SCALE = 1.3;

const DayCell = ({ day, several, selected, off, onPress }) => {
  const { t } = useTranslation();
  const { date, slots } = day;
  const marks = slots && { AM: markOf(day, 'AM'), PM: markOf(day, 'PM') };
  const isOwn = slots && Object.values(marks).some(isHeld);
  const isFull = off || (slots && slots.AM !== 'free' && slots.PM !== 'free');
  const isStruck = isFull && !isOwn && !selected;
  const number = formatDate(date, 'dayNumber');
  const name = formatDate(date, 'longDay');
  const label = slots
    ? t('rooms.calendar.day', {
        name,
        morning: wordFor('rooms.states', marks.AM),
        afternoon: wordFor('rooms.states', marks.PM),
      })
    : name;

  return (
    <Touchable
      role={several ? 'checkbox' : 'radio'}
      disabled={off && !selected}
      aria-checked={selected}
      aria-label={label}
      onPress={() => {
        selectionAsync();
        onPress();
      }}
      style={[
        styles.cell,
        slots && (slots.DAY === 'free' ? styles.free : styles.partlyFree),
        isFull && styles.full,
        isOwn && styles.own,
        selected && styles.selected,
      ]}
    >
      {number === '1' && (
        <Text
          variant="micro"
          color={selected ? 'inverse' : 'primaryDark'}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={styles.month}
        >
          {formatDate(date, 'month')}
        </Text>
      )}
      <Text
        variant={isStruck ? 'body' : 'strong'}
        color={selected ? 'inverse' : isStruck ? 'hint' : 'text'}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={isStruck && styles.struck}
      >
        {number}
      </Text>
      {slots && <DayMarks slots={marks} inverse={selected} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingBottom: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  free: { backgroundColor: tones.success.tint },
  partlyFree: { backgroundColor: tones.warning.tint },
  full: { backgroundColor: colors.clear },
  own: {
    backgroundColor: colors.primaryTint,
    borderWidth: size.border,
    borderColor: colors.primary,
  },
  selected: { backgroundColor: colors.primary },
  month: { marginBottom: -(space.xs + space.xxs) },
  struck: { textDecorationLine: 'line-through' },
});

export default DayCell;
