import { Path } from 'react-native-svg';

import { colors, scenery } from '../../../constants/theme';
import { CANVAS, EAVES, stamp, STRIPES } from './shapes';

/** The roof of a stall, across the top of each of `cells` or of one at the origin. */
const Awning = ({ cells, color, pattern = STRIPES, trim = colors.card }) => (
  <>
    <Path d={stamp(EAVES, cells)} fill={scenery.shade} />
    <Path
      d={stamp(CANVAS, cells)}
      fill={color}
      stroke={color}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
    <Path d={stamp(pattern, cells)} fill={trim} />
  </>
);

export default Awning;
