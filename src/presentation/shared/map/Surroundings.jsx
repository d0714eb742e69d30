import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, scenery, tones } from '../../../constants/theme';

const SCENE = { width: 360, height: 260 };
const MIN_DEPTH = 36;

const FAR_RIDGE = 'M0 208l30-16l22 10l46-34l18 14l16-6l42 32l44-24l24 12l46-28l26 18l46 14v60H0z';
const NEAR_RIDGE = 'M0 222l42-14l40 20l52-18l48 22l56-24l18 8l14-4l44 20l46-16v44H0z';
const CLOUDS =
  'M22 176a8 8 0 0 1 8-11a11 11 0 0 1 21-2a7 7 0 0 1 7 13zM168 180a7 7 0 0 1 7-10a10 10 0 0 1 19 0a6 6 0 0 1 4 10z';
const HEDGE =
  'M0 244q14-18 30-4q22-16 44 0q26-18 50 0q30-16 56 0q28-18 54 0q26-16 48 0q24-16 44 0q18-14 34 4v16H0z';
const LAWN = 'M0 254q90-10 180-3t180-1v11H0z';

const BEACH = 'M0 10q70-12 160-2t200-2v254H0z';
const SHORE = 'M0 40q50-14 110-2t130 0t120-2';
const REEF = 'M0 98q70 12 150 0t210 2v160H0z';
const RIPPLES = [
  [28, 62],
  [120, 74],
  [196, 58],
  [316, 80],
  [64, 122],
  [232, 134],
  [140, 172],
  [300, 204],
]
  .map(([x, y]) => `M${x} ${y}q5-5 10 0t10 0`)
  .join('');

const Band = ({ depth, edge, children }) => (
  <Svg
    width="100%"
    height={depth}
    viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
    preserveAspectRatio={`xMid${edge} slice`}
  >
    {children}
  </Svg>
);

/** Fills the `depth` that a whole market leaves above and below it: the heights, and the lagoon. */
const Surroundings = ({ depth }) =>
  depth >= MIN_DEPTH && (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bands]}>
      <Band depth={depth} edge="YMax">
        <Rect {...SCENE} fill={tones.primary.tint} />
        <Circle cx={322} cy={176} r={17} fill={colors.sun} />
        <Path d={CLOUDS} fill={colors.card} />
        <Path d={FAR_RIDGE} fill={colors.primarySoft} />
        <Path d={NEAR_RIDGE} fill={scenery.hill} />
        <Path d={HEDGE} fill={scenery.leaf} />
        <Path d={LAWN} fill={scenery.lawn} />
      </Band>
      <Band depth={depth} edge="YMin">
        <Path d={BEACH} fill={scenery.aisle} />
        <Path d={`${SHORE}V260H0z`} fill={scenery.shallows} />
        <Path d={REEF} fill={scenery.sea} />
        <G fill="none" stroke={colors.card} strokeLinecap="round">
          <Path d={SHORE} strokeWidth={4} />
          <Path d={RIPPLES} strokeWidth={1.5} />
        </G>
        <Path d="M263 50l13 22h-13zM260 57l-9 15h9z" fill={colors.card} />
        <Path d="M247 74h33l-6 7h-22z" fill={scenery.coral} />
      </Band>
    </View>
  );

const styles = StyleSheet.create({
  bands: { justifyContent: 'space-between', pointerEvents: 'none' },
});

export default memo(Surroundings);
