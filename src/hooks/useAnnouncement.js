import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new truthy `text` through the screen reader. On phones, role="alert" speaks nothing. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
