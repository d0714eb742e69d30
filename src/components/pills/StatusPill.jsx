import { StyleSheet, View } from 'react-native';

import { radius, size, space, tones } from '../../constants/theme';
import Row from '../layout/Row';
import Text from '../text/Text';

const StatusPill = ({ label, tone = 'neutral' }) => {
  const { color, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="pill" color={color}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.md },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});

export default StatusPill;
