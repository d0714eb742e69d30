import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const watchKeyboard = (onChange) => {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
};

/** The room to leave for the home bar, unless the tab bar or the keyboard already covers it. */
export const useBottomInset = ({ overTabs = false } = {}) => {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined && !overTabs;
  const hasKeyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return hasTabBar || hasKeyboard ? 0 : bottom;
};
