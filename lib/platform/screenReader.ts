import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A browser cannot tell, and react-native-web always answers yes.
export const isScreenReaderOn = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/**
 * Speaks a message when it appears or changes. A browser goes by `aria-live` instead: iOS has no
 * live regions, and Android drops them from text and from views that it flattens.
 */
export function useAnnouncement(message: string | null | undefined | false) {
  useEffect(() => {
    if (message && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
