import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { opacity, radius, size, space, tones } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Row from '../layout/Row';
import CountBadge from '../pills/CountBadge';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';

// What the longest label needs at the normal text size.
const LABEL_WIDTH = 104;

/** A tinted shortcut. Tiles sit two to a line in a wrapping Row, or one when text is large. */
const Tile = ({ icon, tone, label, detail, count, onPress }) => {
  const flexBasis = LABEL_WIDTH * useWindowDimensions().fontScale + 2 * space.md;
  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: tones[tone].tint }]}
    >
      <View style={[styles.sun, { backgroundColor: tones[tone].color }]} />
      <Row align="flex-start" justify="space-between">
        <IconBadge solid icon={icon} tone={tone} size="sm" />
        <CountBadge count={count} />
      </Row>
      <View>
        <Text variant="cardTitle">{label}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  sun: {
    position: 'absolute',
    top: -space.xxl,
    right: -space.xxl,
    width: size.iconBadge.xl,
    height: size.iconBadge.xl,
    borderRadius: radius.round,
    opacity: opacity.wash,
  },
});

export default Tile;
