import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// Not a test for 'active': iOS can start out as 'unknown'.
const isForeground = () => !['background', 'inactive'].includes(AppState.currentState);

/** False while another app, or another browser tab, is in front. */
export const useIsForeground = (): boolean => useSyncExternalStore(subscribe, isForeground);
