import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../../constants/theme';

const RIDGES = [
  'M0 40L26 18l14 9L66 0l24 26 16-5 40 39 54 16 52-14 34-32 14 6 30-30 20 19 12-4 28 23V120H0z',
  'M0 76l34-22 20 10 24-14 46 34 70 16 68-12 42-30 20 10 26-16 40 26V120H0z',
];

/** The island's peaks, fading into the roof so that they meet the frieze without a seam. */
const Ridges = () => {
  const mist = useId();
  return (
    <View aria-hidden style={styles.ridges}>
      <Svg width="100%" height="100%" viewBox="0 0 390 120" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={mist} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primarySoft} stopOpacity={0.22} />
            <Stop offset="1" stopColor={colors.primarySoft} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {RIDGES.map((outline) => (
          <Path key={outline} d={outline} fill={`url(#${mist})`} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ridges: { position: 'absolute', top: '42%', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default Ridges;
