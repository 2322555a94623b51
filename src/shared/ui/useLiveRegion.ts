import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Complements `aria-live`, which only Android implements: VoiceOver reads each new `text`. */
export function useLiveRegion(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
