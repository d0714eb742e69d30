import { Path } from 'react-native-svg';

import { colors, scenery } from '../../../constants/theme';
import { repeat } from './plan';

const FLAG_COLORS = [colors.accent, colors.sun, colors.lagoon, scenery.coral];
const SWAG = { width: 130, sag: 10, flags: 7 };

/** A string of pennants that hangs in swags from `y`, between `from` and `to`. */
const Bunting = ({ from, to, y }) => {
  const swags = Math.max(1, Math.round((to - from) / SWAG.width));
  const width = (to - from) / swags;
  const pointAt = (flags, drop = 0) => {
    const along = flags / SWAG.flags;
    const sag = 4 * SWAG.sag * (along % 1) * (1 - (along % 1));
    return `${(from + along * width).toFixed(1)} ${(y + sag + drop).toFixed(1)}`;
  };
  const pennants = repeat(
    swags * SWAG.flags,
    (index) => `M${pointAt(index + 0.2)}L${pointAt(index + 0.8)}L${pointAt(index + 0.5, 11)}z`,
  );

  return (
    <>
      <Path
        d={`M${from} ${y}${`q${width / 2} ${2 * SWAG.sag} ${width} 0`.repeat(swags)}`}
        fill="none"
        stroke={scenery.wood}
      />
      {FLAG_COLORS.map((color, turn) => (
        <Path
          key={color}
          d={pennants.filter((_, index) => index % FLAG_COLORS.length === turn).join('')}
          fill={color}
        />
      ))}
    </>
  );
};

export default Bunting;
