import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../constants/theme';

const Badge = ({ color, glyph, x, y, scale = 1 }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={colors.inverse} strokeWidth={1.5}>
    <Circle r={9.5} fill={color} />
    <Path d={glyph} fill="none" strokeLinecap="round" strokeLinejoin="round" />
  </G>
);

export default Badge;
