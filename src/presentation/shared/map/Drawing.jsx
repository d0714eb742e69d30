import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * An Svg that covers `width` by `height` and stays sharp up to a zoom of `resolution`.
 * Phones paint an Svg into a bitmap of its laid-out size, so it is laid out at that resolution and
 * scaled back.
 */
const Drawing = ({ width, height, resolution, children }) => (
  <View
    aria-hidden
    style={[
      styles.drawing,
      {
        width: width * resolution,
        height: height * resolution,
        transform: [{ scale: 1 / resolution }],
      },
    ]}
  >
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {children}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});

export default Drawing;
