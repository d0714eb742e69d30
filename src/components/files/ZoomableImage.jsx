import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import { MAX_PICTURE_SIDE } from '../../lib/files/fitPicture';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

// A picture is decoded to the size of its box. So the box is as large as a phone can safely draw,
// whatever the file holds, and is then scaled down to the frame.
const useSharpBox = () => {
  const { width, height, scale } = useWindowDimensions();
  const excess = MAX_PICTURE_SIDE / (Math.max(width, height) * scale);
  const side = `${100 * excess}%`;
  return { width: side, height: side, transform: [{ scale: 1 / excess }] };
};

/** Pinch, drag or double-tap to read the small print. */
const ZoomableImage = ({ url, label, onState }) => {
  const sharpBox = useSharpBox();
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
        style={styles.paper}
      >
        <Animated.View style={[styles.centred, placement]}>
          <Image
            source={url}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            onLoad={() => onState('shown')}
            onError={() => onState('failed')}
            style={sharpBox}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // A transparent scan is ink on this.
  paper: { flex: 1, backgroundColor: colors.card },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default ZoomableImage;
