import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radius, shadows, size, space } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Text from '../text/Text';

/** Two to four views of one list. `options` are `{ value, label }`. */
const SegmentedTabs = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, selected && styles.selected]}
        >
          {selected && (
            <LinearGradient colors={gradients.primary} style={StyleSheet.absoluteFill} />
          )}
          <Text variant="label" color={selected ? 'inverse' : 'secondary'} align="center">
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    ...shadows.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
});

export default SegmentedTabs;
