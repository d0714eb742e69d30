import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { movedBy, zoomedBy } from './camera';

export const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };

const FLING_SECONDS = 0.1;
const DRAG_ECHO_MS = 150;

const pinchOf = (camera, stage) =>
  Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    camera.set(zoomedBy(camera.get(), scaleChange, { x: focalX, y: focalY }, stage));
  });

const panOf = (camera, stage, draggedAt) =>
  Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.set(movedBy(camera.get(), changeX, changeY, stage));
    })
    .onEnd(({ velocityX, velocityY }) => {
      draggedAt.set(Date.now());
      const rest = movedBy(
        camera.get(),
        velocityX * FLING_SECONDS,
        velocityY * FLING_SECONDS,
        stage,
      );
      camera.set(withTiming(rest, GLIDE));
    });

export const useMapGesture = (camera, stage, range) => {
  const draggedAt = useSharedValue(0);
  return {
    gesture: Gesture.Simultaneous(
      pinchOf(camera, stage).enabled(Boolean(range)),
      // A plan shown whole has nowhere to go, so a page around it keeps its scrolling.
      panOf(camera, stage, draggedAt).enabled(Boolean(range?.canZoomOut)),
    ),
    // A browser ends a mouse drag with a click on whatever was dragged.
    wasJustDragged: () => Date.now() - draggedAt.get() < DRAG_ECHO_MS,
  };
};
