import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, opacity, radius, size, space } from '../../constants/theme';
import Card from '../cards/Card';
import Row from '../layout/Row';
import Stack from '../layout/Stack';

const PULSE_MS = 800;

const Skeleton = ({ cards = 3 }) => {
  const { t } = useTranslation();
  const pulse = useSharedValue(1);
  useEffect(() => {
    pulse.set(withRepeat(withTiming(opacity.disabled, { duration: PULSE_MS }), -1, true));
  }, [pulse]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity: pulse }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.square} />
            <Stack gap="sm" fill>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Stack>
          </Row>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: space.md },
  square: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  line: { height: space.md, borderRadius: radius.round, backgroundColor: colors.line },
  short: { width: '55%' },
});

export default Skeleton;
