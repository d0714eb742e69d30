import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, opacity, space } from '../../../constants/theme';

/** Like a scroll bar along one edge of the frame, it shows that the market goes on, and how far. */
const Thumb = ({ position, stage, axis }) => {
  const side = axis === 'x' ? 'width' : 'height';
  const [frame, plan] = [stage.frame[side], stage.plan[side]];
  const placement = useAnimatedStyle(() => {
    const camera = position.get();
    const share = camera ? frame / (plan * camera.zoom) : 1;
    const offset = camera ? -camera[axis] * share : 0;
    return {
      opacity: share < 0.99 ? opacity.disabled : 0,
      transform:
        axis === 'x'
          ? [{ translateX: offset }, { scaleX: share }]
          : [{ translateY: offset }, { scaleY: share }],
    };
  });
  return <Animated.View style={[styles.thumb, styles[axis], placement]} />;
};

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: colors.secondary,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  x: { left: 0, height: space.xs },
  y: { top: 0, width: space.xs },
});

export default Thumb;
