import { useEffect, useState } from 'react';

/* eslint-disable @typescript-eslint/no-require-imports -- each runs its module when called */
const MODULES = [
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler').GestureDetector,
  () => require('react-native-actions-sheet'),
  () => require('./RecordSheet'),
];

/** Loads the Record sheet's code after the first frame, a piece at a time so that a tap gets in between. */
export function useSheetPreload(): boolean {
  const [loadedCount, setLoadedCount] = useState(0);
  useEffect(() => {
    const load = MODULES[loadedCount];
    if (!load) return;
    const timer = setTimeout(() => {
      load();
      setLoadedCount(loadedCount + 1);
    });
    return () => clearTimeout(timer);
  }, [loadedCount]);
  return loadedCount === MODULES.length;
}
