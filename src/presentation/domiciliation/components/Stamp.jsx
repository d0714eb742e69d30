import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, tones } from '../../../constants/theme';

const DRAWING = { width: 92, height: 56 };
const PAPER = { x: 44, y: 2, width: 46, height: 52 };
const POSTMARK = [26, 34, 42].map((y) => `M2 ${y}q7-5 14 0t14 0t14 0t14 0`).join('');

/** A postmarked stamp: the sun over the volcano and the lagoon. */
const Stamp = () => (
  <Svg aria-hidden {...DRAWING}>
    <Rect {...PAPER} fill={colors.primarySoft} />
    <Rect
      {...PAPER}
      fill="none"
      stroke={colors.card}
      strokeWidth={4}
      strokeLinecap="round"
      strokeDasharray="0.01 6.99"
    />
    <Rect x={49} y={7} width={36} height={42} fill={tones.lagoon.tint} />
    <Circle cx={75} cy={18} r={6} fill={colors.sun} />
    <Path d="M49 40l12-17h6l18 20v6h-36z" fill={colors.primaryDeep} />
    <Path d="M49 41q4.5-3 9 0t9 0t9 0t9 0v8h-36z" fill={colors.lagoon} />
    <Path d={POSTMARK} fill="none" stroke={colors.outline} strokeLinecap="round" />
  </Svg>
);

export default Stamp;
