import { Path } from 'react-native-svg';

import { colors, scenery } from '../../../constants/theme';
import Awning from './Awning';
import { COUNTER, SHADOW, stamp, WALL } from './shapes';

/** Stalls painted alike, without their lettering: one on each of `cells`, or one at the origin. */
const Stalls = ({ cells, wall = colors.card, counter, ...awning }) => (
  <>
    <Path d={stamp(SHADOW, cells)} fill={scenery.shade} />
    <Path d={stamp(WALL, cells)} fill={wall} stroke={scenery.shade} />
    <Path d={stamp(COUNTER, cells)} fill={counter ?? awning.color} />
    <Awning cells={cells} {...awning} />
  </>
);

export default Stalls;
