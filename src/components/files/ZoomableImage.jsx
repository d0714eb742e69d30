import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch, drag or double-tap to read the small print. */
const ZoomableImage = ({ url, label, onState }) => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const keptInFrame = ({ x, y }) => {
    'worklet';
    const slack = (zoom.get() - 1) / 2;
    const { width, height } = frame.get();
    return {
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    };
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(keptInFrame({ x: offset.get().x + changeX, y: offset.get().y + changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM))),
  );

  const placement = useAnimatedStyle(() => {
    const { x, y } = keptInFrame(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, placement]}>
          <Image
            source={url}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={() => onState('shown')}
            onError={() => onState('failed')}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default ZoomableImage;
