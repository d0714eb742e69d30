import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import Touchable from '../../../../components/buttons/Touchable';
import Text from '../../../../components/text/Text';
import { chart, colors, space, typography } from '../../../../constants/theme';
import { axisFor } from './scale';

const Lettering = (props) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    variant="micro"
    color="hint"
    numberOfLines={1}
    {...props}
  />
);

/**
 * The frame of a chart in columns, each `{ name, description }`: the name goes under it, and a
 * screen reader reads the description. `children({ xOf, yOf, step })` draws inside the frame.
 */
const Plot = ({
  columns,
  values,
  formatTick,
  height = chart.height.md,
  selected,
  onSelect,
  children,
}) => {
  const [width, setWidth] = useState(0);
  const step = width / columns.length;
  const { least, most, ticks } = axisFor(values);
  const xOf = (index) => (index + 0.5) * step;
  const yOf = (value) => space.sm + ((most - value) / (most - least)) * (height - 2 * space.sm);
  const Column = onSelect ? Touchable : View;
  const roleOf = (index) =>
    onSelect
      ? { role: 'radio', 'aria-checked': index === selected, onPress: () => onSelect(index) }
      : { role: 'img', accessible: true };

  return (
    <View style={styles.plot}>
      {ticks.map((tick) => (
        <Lettering key={tick} align="right" style={[styles.tick, { top: yOf(tick) }]}>
          {formatTick(tick)}
        </Lettering>
      ))}
      <View
        testID="dense-grid"
        role={onSelect && 'radiogroup'}
        style={styles.columns}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={height} style={styles.drawing}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={tick === 0 ? colors.lineStrong : colors.line}
              />
            ))}
            {children({ xOf, yOf, step })}
          </Svg>
        )}
        {columns.map(({ name, description }, index) => (
          <Column
            key={name}
            aria-label={description}
            style={[styles.column, { paddingTop: height }]}
            {...roleOf(index)}
          >
            <Lettering color={index === selected ? 'primary' : 'hint'}>
              {step < chart.namedColumn ? name[0] : name}
            </Lettering>
          </Column>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { paddingLeft: chart.axis + space.xs },
  tick: {
    position: 'absolute',
    left: 0,
    width: chart.axis,
    marginTop: -typography.micro.lineHeight / 2,
  },
  columns: { flexDirection: 'row' },
  drawing: { position: 'absolute' },
  column: { flex: 1, alignItems: 'center' },
});

export default Plot;
