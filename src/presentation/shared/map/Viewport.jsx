import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { scenery } from '../../../constants/theme';
import MapBar from './MapBar';
import Thumb from './Thumb';
import { frameHandlers } from './frameHandlers';
import { useCamera } from './useCamera';
import { useScreenReader } from './useScreenReader';

/** The frame that a plan is panned and zoomed in. It moves its children and never renders them again. */
const Viewport = ({
  ref,
  plan: { width, height },
  readableZoom,
  followed,
  start,
  legend,
  children,
}) => {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const readable = useScreenReader() ? 0 : readableZoom;
  const stage = useMemo(
    () => ({ frame, plan: { width, height }, readable }),
    [frame, width, height, readable],
  );
  const camera = useCamera(stage, followed, start);
  useImperativeHandle(ref, () => camera);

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
          <Animated.View testID="plan" style={[styles.plan, { width, height }, camera.placement]}>
            {children}
          </Animated.View>
          <Thumb position={camera.position} stage={stage} axis="x" />
          <Thumb position={camera.position} stage={stage} axis="y" />
        </View>
      </GestureDetector>
      <MapBar camera={camera}>{legend}</MapBar>
    </>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: scenery.paving },
  plan: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});

export default Viewport;
