import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Text from '../../../../components/text/Text';
import { colors, radius, size, space, tones } from '../../../../constants/theme';
import { formatDate } from '../../../../utils/format';
import DayMarks from './DayMarks';

// Seven columns leave no room for more.
export const GRID_FONT_SCALE = 1.3;

const DayCell = ({ day: { date, slots }, selected, onPress }) => {
  const { t } = useTranslation();
  const isFull = slots && slots.AM !== 'free' && slots.PM !== 'free';
  const number = formatDate(date, 'dayNumber');
  const name = formatDate(date, 'longDay');
  const label = slots
    ? t('rooms.calendar.day', {
        name,
        morning: t(`rooms.states.${slots.AM}`),
        afternoon: t(`rooms.states.${slots.PM}`),
      })
    : name;

  return (
    <Touchable
      role="radio"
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
        variant={isFull && !selected ? 'body' : 'strong'}
        color={selected ? 'inverse' : isFull ? 'hint' : 'text'}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={isFull && styles.struck}
      >
        {number}
      </Text>
      {slots && <DayMarks slots={slots} inverse={selected} />}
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
  selected: { backgroundColor: colors.primary },
  month: { marginBottom: -(space.xs + space.xxs) },
  struck: { textDecorationLine: 'line-through' },
});

export default DayCell;
