import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Text from '../../../../components/text/Text';
import { colors, radius, size, space } from '../../../../constants/theme';
import { formatDate } from '../../../../utils/format';
import { describeLoad } from './describeLoad';

// Seven columns leave no room for more.
const MAX_FONT_SCALE = 1.3;

/** A day of the strip, over a gauge of how much of it is booked. A closed day is struck through. */
const WeekDay = ({ day, load, selected, isToday, onPress }) => {
  const { t } = useTranslation();
  const isClosed = Boolean(load) && load.booked + load.free === 0;
  const highlight = (selected && 'inverse') || (isToday && 'primary');
  const Surface = onPress ? Touchable : View;
  const asTab = {
    role: 'tab',
    'aria-selected': selected,
    onPress: () => {
      selectionAsync();
      onPress();
    },
  };

  return (
    <Surface
      {...(onPress ? asTab : { role: 'group' })}
      aria-label={[formatDate(day, 'longDay'), load && describeLoad(t, load)]
        .filter(Boolean)
        .join(', ')}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
    >
      <Text variant="micro" color={highlight || 'hint'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(day, 'shortWeekday').replace('.', '').toUpperCase()}
      </Text>
      <Text
        variant="cardTitle"
        color={highlight || (isClosed ? 'hint' : 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isClosed && styles.struck}
      >
        {formatDate(day, 'dayNumber')}
      </Text>
      <View
        style={[
          styles.gauge,
          !isClosed && { backgroundColor: selected ? colors.primaryDeep : colors.lineStrong },
        ]}
      >
        <View
          style={{
            flexGrow: load?.booked,
            backgroundColor: selected ? colors.sun : colors.primary,
          }}
        />
        <View style={{ flexGrow: load?.free }} />
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  struck: { textDecorationLine: 'line-through' },
  gauge: {
    flexDirection: 'row',
    width: '64%',
    height: size.stripe,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});

export default WeekDay;
