import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { colors, opacity, radius, shadows, size, space } from '../../../constants/theme';
import Stamp from './Stamp';

const WAVES = [
  'M0 38q25-14 50 0t50 0v62H0z',
  'M0 58q20 12 45 0t55 4v38H0z',
  'M0 82q25-12 50 0t50-4v22H0z',
];
const EDGE_HEIGHT = 8;
const EDGE_PITCH = 48;

// The slanted bars of an airmail envelope, more of them than any phone is wide.
const edgeBars = (offset) =>
  Array.from(
    { length: size.column / EDGE_PITCH },
    (_, index) => `M${index * EDGE_PITCH + offset} 8l8-8h14l-8 8z`,
  ).join('');

/** A letter addressed to a company, afloat on the lagoon. `heading` stands above it. */
const Envelope = ({ heading, corner, name, address, action }) => (
  <Stack gap="lg" style={styles.lagoon}>
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {WAVES.map((wave) => (
          <Path key={wave} d={wave} fill={colors.inverse} opacity={opacity.wash} />
        ))}
      </Svg>
    </View>
    {heading}
    <View style={styles.envelope}>
      <Stack gap="xs" style={styles.face}>
        <Row align="flex-start">
          <Stack fill align="flex-start">
            {corner}
          </Stack>
          <Stamp />
        </Row>
        <Text variant="section">{name}</Text>
        <Row align="flex-end">
          <Text color="secondary" fill selectable>
            {address}
          </Text>
          {action}
        </Row>
      </Stack>
      <Svg aria-hidden width="100%" height={EDGE_HEIGHT}>
        <Path d={edgeBars(0)} fill={colors.lagoon} />
        <Path d={edgeBars(EDGE_PITCH / 2)} fill={colors.sun} />
      </Svg>
    </View>
  </Stack>
);

const styles = StyleSheet.create({
  lagoon: {
    padding: space.lg,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.lagoon,
  },
  envelope: {
    ...shadows.raised,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  face: { padding: space.md, paddingLeft: space.lg },
});

export default Envelope;
