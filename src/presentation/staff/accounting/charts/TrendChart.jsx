import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { chart, colors, opacity } from '../../../../constants/theme';
import Plot from './Plot';

/** A Plot that joins the `value` of its columns in a line. */
const TrendChart = ({ columns, color, ...plot }) => {
  const wash = useId();
  const values = columns.map(({ value }) => value);
  const last = values.length - 1;
  const pen = { stroke: color, strokeWidth: chart.line };
  return (
    <Plot columns={columns} values={values} {...plot}>
      {({ xOf, yOf }) => {
        const line = `M${values.map((value, index) => `${xOf(index)} ${yOf(value)}`).join('L')}`;
        return (
          <>
            <Defs>
              <LinearGradient id={wash} x1="0" x2="0" y1="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={opacity.faded} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={`${line}V${yOf(0)}H${xOf(0)}Z`} fill={`url(#${wash})`} />
            <Path d={line} fill="none" strokeLinejoin="round" strokeLinecap="round" {...pen} />
            <Circle
              cx={xOf(last)}
              cy={yOf(values[last])}
              r={chart.point}
              fill={colors.card}
              {...pen}
            />
          </>
        );
      }}
    </Plot>
  );
};

export default TrendChart;
