import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { scenery } from '../../../constants/theme';
import Bunting from './Bunting';
import Drawing from './Drawing';
import { MAX_ZOOM } from './camera';
import { AISLE, repeat } from './plan';

// About 13 MB on a phone with three pixels to the point, however large the market.
const MAX_PAINTED_AREA = 600 * 600;
const VERGE = { x: 6, y: 12 };
const KERB = 5;
const SLAB = { width: 40, height: 23 };
const PALM = 21;

// Courses of slabs, each half a slab along from the last: the cross joints are dashed lines.
const jointsOf = ({ x, y, width, height }) => ({
  courses: repeat(
    Math.floor(height / SLAB.height),
    (index) => `M${x} ${y + (index + 1) * SLAB.height}h${width}`,
  ).join(''),
  ends: repeat(
    Math.floor((2 * width) / SLAB.width),
    (index) =>
      `M${x + ((index + 1) * SLAB.width) / 2} ${y + (index % 2) * SLAB.height}V${y + height}`,
  ).join(''),
});

const FRONDS = repeat(6, (index) => {
  const at = (turn, length) => {
    const angle = ((index + turn) * Math.PI) / 3;
    return [Math.cos(angle), Math.sin(angle)].map((part) => (part * length).toFixed(1)).join(' ');
  };
  return `M0 0Q${at(-0.55, 14)} ${at(0, PALM - 1)}Q${at(0.55, 14)} 0 0`;
}).join('');

/** The paved square under the stalls, with its aisles, bunting and a palm at each corner. */
const Ground = ({ width, height, aisles }) => {
  const square = { ...VERGE, width: width - 2 * VERGE.x, height: height - 2 * VERGE.y, rx: KERB };
  const { courses, ends } = jointsOf(square);
  const corners = [PALM, width - PALM].flatMap((x) => [`${x} ${PALM}`, `${x} ${height - PALM}`]);
  const resolution = Math.min(MAX_ZOOM, Math.sqrt(MAX_PAINTED_AREA / (width * height)));

  return (
    <Drawing width={width} height={height} resolution={resolution}>
      <Rect {...square} fill={scenery.paving} />
      <Path d={courses} stroke={scenery.joint} />
      <Path d={ends} stroke={scenery.joint} strokeDasharray={[SLAB.height, SLAB.height]} />
      <Rect {...square} fill="none" stroke={scenery.kerb} strokeWidth={KERB} />
      {Boolean(aisles) && (
        <G strokeLinecap="round">
          <Path d={aisles} stroke={scenery.aisle} strokeWidth={AISLE - 4} />
          <Path d={aisles} stroke={scenery.kerb} strokeWidth={2} strokeDasharray="6 10" />
        </G>
      )}
      <Bunting from={PALM} to={width - PALM} y={PALM - 3} />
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
