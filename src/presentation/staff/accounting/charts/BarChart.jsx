import { G, Rect } from 'react-native-svg';

import { chart, opacity, radius, size } from '../../../../constants/theme';
import Plot from './Plot';
import { piled, ticksFor } from './scale';

const BAR_SHARE = 0.66;

/** A Plot whose columns each pile their `values`, in the colours of `fills`. */
const BarChart = ({ columns, fills, selected = null, ...plot }) => {
  const piles = columns.map(({ values }) => piled(values));
  return (
    <Plot columns={columns} ticks={ticksFor(piles.flat(2))} selected={selected} {...plot}>
      {({ xOf, yOf, step }) => {
        const width = Math.min(step * BAR_SHARE, chart.widestBar);
        return piles.map((pile, index) => (
          <G key={index} opacity={selected === null || selected === index ? 1 : opacity.faded}>
            {pile.map(([from, to], part) => (
              <Rect
                key={part}
                x={xOf(index) - width / 2}
                y={yOf(Math.max(from, to))}
                width={width}
                height={from === to ? 0 : Math.max(Math.abs(yOf(from) - yOf(to)) - size.border, 1)}
                rx={Math.min(radius.xs, width / 4)}
                fill={fills[part]}
              />
            ))}
          </G>
        ));
      }}
    </Plot>
  );
};

export default BarChart;
