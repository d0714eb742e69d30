import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Rect } from 'react-native-svg';

import Icon from '../../../components/text/Icon';
import { colors, radius, tones } from '../../../constants/theme';
import Drawing from './Drawing';
import Place from './Place';
import Stalls from './Stalls';
import { MAX_ZOOM } from './camera';
import { fitted } from './lettering';
import { lookNamed } from './looks';
import { CELL } from './plan';

const HALO = { x: 1, y: 1, width: CELL.width - 2, height: CELL.height - 2, rx: 10 };

/**
 * The lettering and the state of one stall, over its drawing on the ground. It is also what a
 * finger, a keyboard or a screen reader reaches, and a change to it repaints nothing else.
 */
const Spot = ({ spot, look, brand, wording, ...place }) => {
  const { isChosen, isPriced, hasTick, icon, ink, priceInk, paint, cover, plate } = lookNamed(look);
  const { name, facts, size, price } = wording(spot, look);
  const hasPlate = Boolean(brand && plate);
  const label = <Text style={[styles.label, fitted(spot.label, 20)]}>{spot.label}</Text>;

  return (
    <Place
      {...CELL}
      {...place}
      place={spot}
      label={[name, brand, facts].filter(Boolean).join(', ')}
    >
      {isChosen && (
        <Drawing {...CELL} resolution={MAX_ZOOM}>
          <Rect {...HALO} fill={tones.accent.tint} stroke={colors.accent} strokeWidth={2} />
          <Stalls {...paint} />
        </Drawing>
      )}
      {cover && !hasPlate && <View style={[styles.cover, cover]} />}
      {hasPlate ? (
        <View style={[styles.plate, { backgroundColor: plate.tint }]}>
          <Text allowFontScaling={false} style={[styles.plateLabel, { color: ink }]}>
            {spot.label} {look === 'held' && <Icon name={icon} size="xs" color={ink} />}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            style={[styles.brand, { color: plate.color }]}
          >
            {brand}
          </Text>
        </View>
      ) : (
        <Text allowFontScaling={false} style={[styles.lettering, { color: ink }]}>
          {label}
          {isPriced && (
            <>
              <Text style={fitted(size, 13, 0.52)}>{`\n${size}\n`}</Text>
              <Text style={[styles.label, fitted(price, 18, 0.6), { color: priceInk }]}>
                {price}
              </Text>
            </>
          )}
        </Text>
      )}
      {!isPriced && !hasPlate && <Icon name={icon} color={ink} />}
      {hasTick && (
        <View style={styles.tick}>
          <Icon name="checkmark" color="inverse" />
        </View>
      )}
    </Place>
  );
};

// The figures follow the drawing in shapes.js.
const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, borderRadius: radius.sm },
  lettering: { marginTop: 27, marginBottom: 4, lineHeight: 20, textAlign: 'center' },
  label: { fontWeight: '800' },
  plate: {
    width: 64,
    height: 60,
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

export default memo(Spot);
