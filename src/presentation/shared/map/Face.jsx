import { useDeferredValue } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Rect } from 'react-native-svg';

import Icon from '../../../components/text/Icon';
import { colors, radius, tones } from '../../../constants/theme';
import Drawing from './Drawing';
import Stalls from './Stalls';
import { MAX_ZOOM } from './camera';
import { fitted } from './lettering';
import { lookNamed } from './looks';
import { CELL } from './plan';

const HALO = { x: 1, y: 1, width: CELL.width - 2, height: CELL.height - 2, rx: 10 };

// Lettering grows with the map's zoom, not with the phone's text size.
const Line = ({ style, color, ...props }) => (
  <Text allowFontScaling={false} style={[style, { color }]} {...props} />
);

/**
 * The lettering and the state of one stall, over its drawing on the ground. One that `isFar` from
 * where the map opens is drawn just after the first paint, so that it does not delay it.
 */
const Face = ({ label, size, price, look, brand, isFar }) => {
  if (!useDeferredValue(true, !isFar)) return null;
  const { isChosen, isPriced, hasTick, icon, ink, priceInk, paint, cover, plate } = lookNamed(look);

  return (
    <>
      {isChosen && (
        <Drawing {...CELL} resolution={MAX_ZOOM}>
          <Rect {...HALO} fill={tones.accent.tint} stroke={colors.accent} strokeWidth={2} />
          <Stalls {...paint} />
        </Drawing>
      )}
      {brand && plate ? (
        <View style={[styles.plate, { backgroundColor: plate.tint }]}>
          <Line style={styles.plateLabel} color={ink}>
            {label} <Icon name={icon} size="xs" color={ink} />
          </Line>
          <Line style={styles.brand} color={plate.color} numberOfLines={3}>
            {brand}
          </Line>
        </View>
      ) : (
        <>
          {cover && <View style={[styles.cover, cover]} />}
          <Line style={[styles.label, fitted(label, 20)]} color={ink}>
            {label}
          </Line>
          {isPriced ? (
            <>
              <Line style={[styles.size, fitted(size, 13, 0.52)]} color={ink}>
                {size}
              </Line>
              <Line style={[styles.price, fitted(price, 17, 0.6)]} color={priceInk}>
                {price}
              </Line>
            </>
          ) : (
            <View style={styles.state}>
              <Icon name={icon} color={ink} />
            </View>
          )}
        </>
      )}
      {hasTick && (
        <View style={styles.tick}>
          <Icon name="checkmark" color="inverse" />
        </View>
      )}
    </>
  );
};

// The figures follow the drawing in shapes.js.
const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 2, borderRadius: radius.sm },
  label: { marginTop: 28, lineHeight: 22, fontWeight: '800' },
  size: { lineHeight: 16 },
  price: { lineHeight: 22, fontWeight: '800' },
  state: { position: 'absolute', top: 66 },
  plate: {
    width: 65,
    height: 61,
    marginTop: 28,
    alignItems: 'center',
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  plateLabel: { fontSize: 13, lineHeight: 17, fontWeight: '800' },
  brand: { width: 62, fontSize: 11.5, lineHeight: 13.5, fontWeight: '600', textAlign: 'center' },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.accent,
  },
});

export default Face;
