import { Path } from 'react-native-svg';

import { scenery } from '../../../constants/theme';

// Seven bands of canvas slope out from the ridge, and each ends in a scallop.
const SCALLOP = 'a5 5 0 0 1-10 0';
const CANVAS = `M12 6h56l7 12v3${SCALLOP.repeat(7)}v-3z`;
const STRIPES = [1, 3, 5]
  .map((band) => `M${12 + 8 * band} 6h8L${15 + 10 * band} 18v3${SCALLOP}v-3z`)
  .join('');
const SHADOW = `M8 18h64v10H8z`;

/** The striped roof of a stall, across the top of a cell. */
const Awning = ({ color, stripe }) => (
  <>
    <Path d={SHADOW} fill={scenery.shade} />
    <Path d={CANVAS} fill={color} stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
    <Path d={STRIPES} fill={stripe} />
  </>
);

export default Awning;
