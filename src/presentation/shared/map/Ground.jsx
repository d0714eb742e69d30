import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { scenery } from '../../../constants/theme';
import Bunting from './Bunting';
import Drawing from './Drawing';
import Stalls from './Stalls';
import { MAX_ZOOM } from './camera';
import { repeat } from './plan';
import { levelOf } from './priceLevels';

// On a phone with three pixels to the point: about 29 MB however large the market, and no side
// longer than an old graphics chip's largest texture.
const MAX_PAINTED = { area: 900 * 900, side: 1150 };
const PALM = 20;
const VERGE = 3;

const FRONDS = repeat(6, (index) => {
  const at = (turn, length) => {
    const angle = ((index + turn) * Math.PI) / 3;
    return [Math.cos(angle), Math.sin(angle)].map((part) => (part * length).toFixed(1)).join(' ');
  };
  return `M0 0Q${at(-0.55, 13)} ${at(0, PALM - 2)}Q${at(0.55, 13)} 0 0`;
}).join('');

const centreLine = ({ x, y, width, height }) =>
  width > height
    ? `M${x + PALM} ${y + height / 2}h${width - 2 * PALM}`
    : `M${x + width / 2} ${y + PALM}v${height - 2 * PALM}`;

/** All that stays still, in one drawing: the aisles, every stall under its price's awning, the bunting. */
const Ground = ({ plan: { width, height, aisles, cells }, levels }) => {
  const corners = [PALM, width - PALM].flatMap((x) => [`${x} ${PALM}`, `${x} ${height - PALM}`]);
  const resolution = Math.min(
    MAX_ZOOM,
    Math.sqrt(MAX_PAINTED.area / (width * height)),
    MAX_PAINTED.side / Math.max(width, height),
  );

  return (
    <Drawing width={width} height={height} resolution={resolution}>
      {aisles.map((aisle) => (
        <Rect
          key={`${aisle.x} ${aisle.y}`}
          x={aisle.x + VERGE}
          y={aisle.y + VERGE}
          width={aisle.width - 2 * VERGE}
          height={aisle.height - 2 * VERGE}
          rx={12}
          fill={scenery.aisle}
        />
      ))}
      {aisles.length > 0 && (
        <Path
          d={aisles.map(centreLine).join('')}
          stroke={scenery.kerb}
          strokeWidth={2}
          strokeDasharray="6 10"
          strokeLinecap="round"
        />
      )}
      {levels.map((level) => (
        <Stalls
          key={level.color}
          cells={cells.filter(({ place }) => levelOf(place, levels) === level)}
          {...level}
        />
      ))}
      <Bunting from={PALM} to={width - PALM} y={PALM - 8} />
      {corners.map((corner) => (
        <G key={corner} transform={`translate(${corner})`}>
          <Path d={FRONDS} fill={scenery.leafDark} transform="rotate(30)" />
          <Path d={FRONDS} fill={scenery.leaf} />
          <Circle r={2.5} fill={scenery.wood} />
        </G>
      ))}
    </Drawing>
  );
};

export default memo(Ground);
