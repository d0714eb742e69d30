import { useEffect, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { keptInFrame, movedBy, opening, rangeOf, showingCell, zoomedBy } from './camera';
import { GLIDE, useMapGesture } from './useMapGesture';

const ZOOM_STEP = 1.6;

/**
 * Moves the map on the UI thread. React hears only when a zoom button must change, through `range`,
 * which is null until the frame is measured. The camera keeps the `followed` cell in view, and
 * without one it opens on the cell `start`.
 */
export const useCamera = (stage, followed, start) => {
  const camera = useSharedValue(null);
  const openedFor = useRef(null);
  const [range, setRange] = useState(null);
  const { gesture, wasJustDragged } = useMapGesture(camera, stage, range);
  const { x: cellX, y: cellY } = followed ?? {};

  useEffect(() => {
    if (stage.frame.width === 0) return;
    const view = `${stage.frame.width} ${stage.readable}`;
    const current = openedFor.current === view && camera.get();
    const cell = cellX === undefined ? !current && start : { x: cellX, y: cellY };
    const settle = (from) => (cell ? showingCell(from, cell, stage) : keptInFrame(from, stage));
    camera.set(current ? withTiming(settle(current), GLIDE) : settle(opening(stage)));
    openedFor.current = view;
  }, [camera, cellX, cellY, stage, start]);

  useAnimatedReaction(
    () => camera.get() && rangeOf(camera.get(), stage),
    (next, last) => {
      if (JSON.stringify(next) !== JSON.stringify(last)) scheduleOnRN(setRange, next);
    },
  );

  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get() ?? { x: 0, y: 0, zoom: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  const zoomBy = (factor) => {
    const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
    camera.set(withTiming(zoomedBy(camera.get(), factor, centre, stage), GLIDE));
  };

  return {
    position: camera,
    range,
    placement,
    gesture,
    wasJustDragged,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    moveBy: (byX, byY) => range && camera.set(movedBy(camera.get(), byX, byY, stage)),
  };
};
