import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, scenery, tones } from '../../../constants/theme';
import Awning from '../map/Awning';
import Bunting from '../map/Bunting';

const SCENE = { width: 360, height: 132 };
const SKIES = [tones.accent, tones.primary, tones.warning, tones.lagoon];
const AWNINGS = [colors.accent, scenery.coral, colors.lagoon, colors.sun, colors.primary];
const WARES = [scenery.coral, scenery.leaf, colors.sun];
const RIDGES = [
  'M0 84l38-30l26 16l44-40l22 18l18-8l46 38l40-26l30 14l42-24l54 36v54H0z',
  'M0 62l44-20l40 28l52-22l38 24l56-42l16 10l14-6l48 40l52-20v78H0z',
];
const HEDGE =
  'M0 100q14-20 30-6q22-16 44 0q26-18 50 0q30-16 56 0q28-18 54 0q26-16 48 0q24-16 44 0q18-14 34 6v32H0z';

const fruit = (x, y) => `M${x} ${y}a3.5 3.5 0 1 0 .01 0z`;
const heap = (x) =>
  [
    fruit(x - 7, 42),
    fruit(x, 42),
    fruit(x + 7, 42),
    fruit(x - 3.5, 36.5),
    fruit(x + 3.5, 36.5),
  ].join('');

/** A market under the island's ridges. An event's id picks its colours, so it always looks the same. */
const EventCover = ({ eventId }) => {
  const seed = parseInt(eventId.slice(0, 6), 16);
  const pick = (choices, turn = 0) => choices[(seed + turn) % choices.length];
  const sky = pick(SKIES);

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: sky.tint }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Circle cx={pick([70, 186, 300])} cy={52} r={20} fill={colors.sun} />
        <Path d={pick(RIDGES)} fill={sky.tint} />
        <Path d={pick(RIDGES)} fill={sky.color} fillOpacity={0.22} />
        <Path d={HEDGE} fill={scenery.leaf} />
        <Rect y={114} width={SCENE.width} height={18} fill={scenery.paving} />
        <Bunting from={-10} to={SCENE.width + 10} y={2} />
        {[0, 1, 2, 3].map((turn) => (
          <G key={turn} transform={`translate(${11 + 86 * turn} 56)`}>
            <Rect x={5} y={66} width={70} height={5} rx={2.5} fill={scenery.shade} />
            <Rect
              x={10}
              y={18}
              width={60}
              height={49}
              fill={scenery.aisle}
              stroke={scenery.wood}
              strokeWidth={3}
            />
            <Path d={heap(27)} fill={pick(WARES, turn)} />
            <Path d={heap(53)} fill={pick(WARES, turn + 1)} />
            <Rect x={7} y={48} width={66} height={21} rx={2} fill={scenery.wood} />
            <Path d="M7 55h66M7 62h66" stroke={scenery.shade} />
            <Awning color={pick(AWNINGS, turn)} />
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: SCENE.width / SCENE.height },
});

export default memo(EventCover);
