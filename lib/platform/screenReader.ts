import { AccessibilityInfo, Platform } from 'react-native';

// A browser cannot tell, and react-native-web always answers yes.
export const isScreenReaderOn = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** iOS has no live regions, so a message that appears has to be spoken outright. */
export function announce(message: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
