import { Path, Rect } from 'react-native-svg';

import { colors, scenery } from '../../../constants/theme';

const PLOT = { x: 12, y: 16, width: 56, height: 64, rx: 10 };

/** Where staff may add a stall. */
const VacantPlace = () => (
  <>
    <Rect {...PLOT} fill={scenery.aisle} stroke={scenery.wood} strokeDasharray="4 4" />
    <Path d="M40 40v16M32 48h16" stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" />
  </>
);

export default VacantPlace;
