import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { colors, opacity, radius, size, space } from '../../constants/theme';
import Card from '../cards/Card';
import Row from '../layout/Row';
import Stack from '../layout/Stack';

const PULSE_MS = 800;

const Skeleton = ({ cards = 3 }) => {
  const { t } = useTranslation();
  // React Native's own animation, so that a launch does not wait for Reanimated.
  const [pulse] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(pulse, {
        toValue: 2,
        duration: 2 * PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [pulse]);
  const fading = pulse.interpolate({
    inputRange: [0, 1, 2],
    outputRange: [1, opacity.disabled, 1],
  });

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity: fading }]}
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
