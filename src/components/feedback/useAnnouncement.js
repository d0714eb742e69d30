import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message aloud when it appears: on phones the alert role alone is silent. */
export const useAnnouncement = (text) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
