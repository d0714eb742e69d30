import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useLayers } from './layers';

/**
 * Draws sheets and dialogs over its children, in the app's own window. Native Modals would not do:
 * iOS can freeze when two close together, Android reports the keyboard of the main window only,
 * and both hide toasts.
 */
const LayerHost = ({ children }) => {
  const layers = useLayers();
  const top = layers.at(-1);

  // The latest listener is asked first, so Back closes the top layer before it leaves the screen.
  useEffect(() => {
    if (!top) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      top.onClose();
      return true;
    });
    return () => listener.remove();
  }, [top]);

  return (
    <>
      <View collapsable={false} aria-hidden={Boolean(top)} style={styles.fill}>
        {children}
      </View>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.clear]}>
        <View style={[styles.fill, styles.clear]}>
          {layers.map(({ id, onClose, content }) => (
            <View
              key={id}
              collapsable={false}
              role="dialog"
              aria-hidden={id !== top.id}
              onAccessibilityEscape={() => onClose()}
              style={StyleSheet.absoluteFill}
            >
              {content}
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, clear: { pointerEvents: 'box-none' } });

export default LayerHost;
