import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useScreenWidth } from '../layout/useIsWide';

const PITCH = 24;
const DROP = 20;

// One pendant: an ogee drop pierced by a diamond.
const pendant = (index) =>
  `M${index * PITCH} 0h24v4c0 8-9 8-12 16c-3-8-12-8-12-16z` + `m12 4l-3 4l3 4l3-4z`;

/** The lambrequin: the fretwork that hangs from the roof of a Creole veranda. */
const Frieze = ({ color = 'primary', width }) => {
  const screenWidth = useScreenWidth();
  const count = Math.round((width ?? screenWidth) / PITCH);
  return (
    <View aria-hidden style={styles.frieze}>
      <Svg
        width="100%"
        height={DROP}
        viewBox={`0 0 ${count * PITCH} ${DROP}`}
        preserveAspectRatio="none"
      >
        <Path
          d={Array.from({ length: count }, (_, index) => pendant(index)).join('')}
          fill={colors[color] ?? color}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
};

// The overlap hides the hairline that rounding would leave under the roof.
const styles = StyleSheet.create({ frieze: { marginTop: -1, pointerEvents: 'none' } });

export default Frieze;
