import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A phone with no motor rejects, and a tap must work all the same.
const ignore = () => undefined;

export const tapHaptic = () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
export const successHaptic = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(ignore);
