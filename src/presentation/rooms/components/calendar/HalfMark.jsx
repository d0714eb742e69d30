import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../../constants/theme';

const MARK = { width: 13, height: 7 };
const DASH = 1;

/** Half a day: solid when free, hollow when taken, a dash when closed. */
const HalfMark = ({ state, inverse }) => {
  const color = colors[inverse ? 'inverse' : state === 'free' ? 'success' : 'outline'];
  return (
    <View
      style={[
        styles.mark,
        { borderColor: color },
        state === 'free' && { backgroundColor: color },
        state === 'closed' && styles.dash,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  mark: { ...MARK, borderWidth: 1, borderRadius: radius.round },
  dash: {
    height: DASH,
    marginVertical: (MARK.height - DASH) / 2,
    borderWidth: 0,
    borderTopWidth: DASH,
    borderRadius: 0,
  },
});

export default HalfMark;
