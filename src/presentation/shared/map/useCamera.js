import { useDeferredValue, useEffect, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { keptInFrame, movedBy, showingCell, sightOf, zoomedBy } from './camera';
import { GLIDE, useMapGesture } from './useMapGesture';

const ZOOM_STEP = 1.6;

/**
 * Moves the map on the UI thread. React hears only of a change of `sight`, which is null until the
 * frame is measured. The camera starts from `openOn(stage)` and keeps the `followed` cell in view.
 */
export const useCamera = (stage, openOn, followed) => {
  const camera = useSharedValue(null);
  const openedAtWidth = useRef(0);
  const [latestSight, setSight] = useState(null);
  const sight = useDeferredValue(latestSight);
  const { gesture, wasJustDragged } = useMapGesture(camera, stage, sight);

  useEffect(() => {
    if (stage.frame.width === 0) return;
    const settle = (from) =>
      followed ? showingCell(from, followed, stage) : keptInFrame(from, stage);
    const current = openedAtWidth.current === stage.frame.width && camera.get();
    camera.set(current ? withTiming(settle(current), GLIDE) : settle(openOn(stage)));
    openedAtWidth.current = stage.frame.width;
  }, [camera, followed, openOn, stage]);

  useAnimatedReaction(
    () => camera.get() && sightOf(camera.get(), stage),
    (next, last) => {
      if (JSON.stringify(next) !== JSON.stringify(last)) scheduleOnRN(setSight, next);
    },
  );

  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get() ?? { x: 0, y: 0, zoom: 1 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  const zoomBy = (factor) => {
    const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
    camera.set(withTiming(zoomedBy(camera.get(), factor, centre, stage), GLIDE));
  };

  return {
    sight,
    placement,
    gesture,
    wasJustDragged,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    moveBy: (byX, byY) => sight && camera.set(movedBy(camera.get(), byX, byY, stage)),
  };
};
