import { useId } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { chart, opacity, radius } from '../../../../constants/theme';
import Plot from './Plot';
import { piled } from './scale';

const BAR_SHARE = 0.66;

const Bar = ({ pile, fills, yOf, isFaded, ...place }) => {
  const outline = useId();
  const spanning = (values) => {
    const y = yOf(Math.max(...values));
    return { ...place, y, height: yOf(Math.min(...values)) - y };
  };
  return (
    <>
      <Defs>
        <ClipPath id={outline}>
          <Rect {...spanning(pile.flat())} rx={radius.xs} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${outline})`} opacity={isFaded ? opacity.faded : 1}>
        {pile.map((stretch, part) => (
          <Rect key={part} {...spanning(stretch)} fill={fills[part]} />
        ))}
      </G>
    </>
  );
};

/** A Plot whose columns each pile their `values`, in the colours of `fills`. */
const BarChart = ({ columns, fills, selected = null, ...plot }) => {
  const piles = columns.map(({ values }) => piled(values));
  return (
    <Plot columns={columns} values={piles.flat(2)} selected={selected} {...plot}>
      {({ xOf, yOf, step }) => {
        const width = Math.min(step * BAR_SHARE, chart.widestBar);
        return piles.map((pile, index) => (
          <Bar
            key={index}
            pile={pile}
            fills={fills}
            yOf={yOf}
            x={xOf(index) - width / 2}
            width={width}
            isFaded={selected !== null && selected !== index}
          />
        ));
      }}
    </Plot>
  );
};

export default BarChart;
