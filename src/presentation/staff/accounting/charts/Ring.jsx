import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../../../components/text/Text';
import { size, tones } from '../../../../constants/theme';
import { formatShare } from './wording';

const SIDE = size.iconBadge.lg;
const CIRCLE = {
  cx: SIDE / 2,
  cy: SIDE / 2,
  r: (SIDE - size.dot) / 2,
  strokeWidth: size.dot,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * CIRCLE.r;

const Ring = ({ share, tone }) => (
  <View style={styles.ring}>
    <Svg aria-hidden width={SIDE} height={SIDE} style={styles.drawing}>
      <Circle {...CIRCLE} stroke={tones[tone].tint} />
      {share > 0 && (
        <Circle
          {...CIRCLE}
          stroke={tones[tone].color}
          strokeDasharray={[share * LENGTH, LENGTH]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
        />
      )}
    </Svg>
    <Text variant="pill" color={tones[tone].color} allowFontScaling={false} aria-hidden>
      {formatShare(share)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});

export default Ring;
