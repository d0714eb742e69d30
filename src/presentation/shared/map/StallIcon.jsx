import Svg from 'react-native-svg';

import Stall from './Stall';
import { CELL } from './plan';

/** A stall outside the map: in the legend, or beside the spot that a card is about. */
const StallIcon = ({ height, ...stall }) => (
  <Svg
    aria-hidden
    width={Math.round((height * CELL.width) / CELL.height)}
    height={height}
    viewBox={`0 0 ${CELL.width} ${CELL.height}`}
  >
    <Stall {...stall} />
  </Svg>
);

export default StallIcon;
