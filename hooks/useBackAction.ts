import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { holdBrowserBack } from '@/lib/platform/browserBack';

/** While the screen is in front, Android's and the browser's Back do this and do not leave it. */
export function useBackAction(action: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return holdBrowserBack(action);
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        action();
        return true;
      });
      return () => subscription.remove();
    }, [action]),
  );
}
