import { selectionAsync } from 'expo-haptics';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { scenery } from '../../../constants/theme';
import Ground from './Ground';
import MapBar from './MapBar';
import Spot from './Spot';
import Surroundings from './Surroundings';
import { opening, resolutionOf, showingAll } from './camera';
import { frameHandlers } from './frameHandlers';
import { layOut } from './plan';
import { useCamera } from './useCamera';

// A new function on each render would redraw every spot.
const useStableCallback = (callback) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((value) => latest.current(value), []);
};

/**
 * The market, for clients and staff alike. The spot `chosenId` is painted as `chosenLook`.
 * With `onPick`, the spots that pass `canPick` can be tapped and the map follows the chosen one;
 * without, it is only to be looked at and opens whole.
 */
const StallMap = ({ spots, chosenId, chosenLook, canPick = () => true, onPick }) => {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { width, height, cells, aisles } = useMemo(() => layOut(spots), [spots]);
  const stage = useMemo(() => ({ frame, plan: { width, height } }), [frame, width, height]);
  const { x, y } = (onPick && cells.find(({ spot }) => spot.id === chosenId)) ?? {};
  const followed = useMemo(() => (x === undefined ? null : { x, y }), [x, y]);
  const camera = useCamera(stage, onPick ? opening : showingAll, followed);

  const pick = useStableCallback((spot) => {
    if (camera.wasJustDragged()) return;
    selectionAsync();
    onPick(spot);
  });

  // In a browser, a screen that another one covers measures nothing.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setFrame({ width: layout.width, height: layout.height });

  return (
    <>
      <GestureDetector gesture={camera.gesture}>
        <View
          testID="dense-grid"
          role="group"
          aria-label={t('popup.map.title')}
          collapsable={false}
          onLayout={measure}
          style={styles.frame}
          {...frameHandlers(camera.moveBy)}
        >
          {camera.sight && <Surroundings depth={showingAll(stage).y} />}
          <Animated.View style={[styles.plan, { width, height }, camera.placement]}>
            {camera.sight && <Ground width={width} height={height} aisles={aisles} />}
            {camera.sight &&
              cells.map((cell) => (
                <Spot
                  key={cell.spot.id}
                  {...cell}
                  look={cell.spot.id === chosenId ? chosenLook : cell.spot.status}
                  resolution={resolutionOf(cell, camera.sight)}
                  disabled={!canPick(cell.spot)}
                  onPick={onPick && pick}
                />
              ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <MapBar chosenLook={chosenLook} camera={camera} />
    </>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: scenery.lawn },
  plan: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});

export default StallMap;
