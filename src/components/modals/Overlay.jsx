import { createContext, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../constants/theme';

const CoverParent = createContext(null);

/** The dimmed layer under a sheet or a dialog. A tap on it, Android's Back and Escape all close it. */
const Overlay = ({ label, justify, onClose, children }) => {
  const { top } = useSafeAreaInsets();
  const [isCovered, setCovered] = useState(false);
  const coverParent = use(CoverParent);
  // In a browser, a sheet under another would stay within a screen reader's reach.
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { justifyContent: justify, paddingTop: top + space.xxl }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <CoverParent value={setCovered}>{children}</CoverParent>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
});

export default Overlay;
