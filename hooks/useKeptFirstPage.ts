import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { afterNextFrame } from './afterNextFrame';

/**
 * The router files a browser's first history entry before its routes have keys, so Back to it would
 * mount the page afresh and lose what was typed there. Any change of state makes it file the entry again.
 */
export function useKeptFirstPage() {
  useEffect(
    () => (Platform.OS === 'web' ? afterNextFrame(() => router.setParams({})) : undefined),
    [],
  );
}
