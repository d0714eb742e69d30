import { Path, Rect } from 'react-native-svg';

import { colors, scenery, tones } from '../../../constants/theme';
import Awning from './Awning';
import Badge from './Badge';
import Lettering from './Lettering';
import { LOOKS } from './looks';

const HALO = { x: 1, y: 1, width: 78, height: 90, rx: 12 };
const SHADOW = { x: 9, y: 24, width: 65, height: 65, rx: 8 };
const WALL = 'M8 18h64v61a7 7 0 0 1-7 7H15a7 7 0 0 1-7-7z';
const COUNTER = { x: 11, y: 66, width: 58, height: 17, rx: 5 };
const SHUTTER = 'M8 34h64M8 42h64M8 50h64M8 58h64M8 66h64M8 74h64';

/**
 * A market stall, drawn to fill one cell. With `size` and `price` it carries all its lettering;
 * without, it is seen from afar and shows only its `label` or, lacking that, its badge.
 */
const Stall = ({ look, label, size, price }) => {
  const { awning, stripe, wall, ink, counter, badge, outline, hasShutter, hasHalo } = LOOKS[look];
  const isDetailed = Boolean(price);
  return (
    <>
      {hasHalo && isDetailed && (
        <Rect {...HALO} fill={tones.accent.tint} stroke={colors.accent} strokeWidth={2} />
      )}
      {!hasHalo && isDetailed && <Rect {...SHADOW} fill={scenery.shade} />}
      <Path d={WALL} fill={wall} stroke={scenery.shade} {...outline} />
      {hasShutter && <Path d={SHUTTER} stroke={colors.line} strokeWidth={1.5} />}
      <Awning color={awning} stripe={stripe} />
      {isDetailed && (
        <>
          <Rect {...COUNTER} fill={counter.tint} />
          <Lettering text={label} y={47} size={19} weight="800" color={ink} />
          <Lettering text={size} y={61} size={12.5} weight="500" color={ink} />
          <Lettering text={price} y={79.5} size={14} weight="700" color={counter.color} />
          {badge && <Badge {...badge} x={40} y={14} />}
        </>
      )}
      {!isDetailed && Boolean(label) && (
        <Lettering text={label} y={67} size={30} weight="800" color={ink} />
      )}
      {!label && badge && <Badge {...badge} x={40} y={56} scale={2.5} />}
    </>
  );
};

export default Stall;
