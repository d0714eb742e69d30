import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 3000;

/** Confirms that something worked. Failures are shown beside their button, where they stay. */
export const showSuccess = (title, text) => {
  Toast.show({ type: 'success', text1: title, text2: text, visibilityTime: VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(title);
  notificationAsync(NotificationFeedbackType.Success);
};
