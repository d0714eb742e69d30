import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../constants/theme';
import { isHeld } from './markOf';

const MARK = { width: 13, height: 7 };
const DASH = 1;

/** Half a day: solid when free, hollow when taken, a dash when closed, a diamond when yours. */
const HalfMark = ({ state, inverse }) => {
  const ink = (isHeld(state) && 'primary') || (state === 'free' ? 'success' : 'outline');
  const color = colors[inverse ? 'inverse' : ink];
  if (isHeld(state)) return <View style={[styles.diamond, { backgroundColor: color }]} />;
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
  diamond: {
    width: MARK.height,
    height: MARK.height,
    marginHorizontal: (MARK.width - MARK.height) / 2,
    transform: [{ rotate: '45deg' }],
  },
  dash: {
    height: DASH,
    marginVertical: (MARK.height - DASH) / 2,
    borderWidth: 0,
    borderTopWidth: DASH,
    borderRadius: 0,
  },
});

export default HalfMark;
