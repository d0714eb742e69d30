import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { colors, radius, space, tones } from '../../../constants/theme';

const SIDE = 28;

/** The numbered circle of the step at `index`, when the one at `current` is under way. */
const StepMark = ({ index, current }) => (
  <View
    aria-hidden
    style={[styles.mark, index === current && styles.current, index < current && styles.done]}
  >
    {index < current ? (
      <Icon name="checkmark" size="sm" color="inverse" />
    ) : (
      <Text variant="pill" color={index === current ? 'lagoon' : 'hint'} allowFontScaling={false}>
        {index + 1}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  mark: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: space.xxs,
    borderColor: colors.lineStrong,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.lagoon, backgroundColor: tones.lagoon.tint },
  done: { borderColor: colors.lagoon, backgroundColor: colors.lagoon },
});

export default StepMark;
