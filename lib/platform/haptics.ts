import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapHaptic() {
  // A phone with no motor rejects, and a key must work all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
