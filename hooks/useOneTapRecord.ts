import { useRef } from 'react';

import { repeatKey, type Repeat } from '@/lib/domain/habits';
import { tapHaptic } from '@/lib/platform/haptics';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { repeatSkip } from '@/lib/store/thunks/skips';

import { useAppDispatch } from './store';

const DOUBLE_TAP_MS = 400;

/** Saves at once. The same tap is ignored until that is done and a double tap has passed. */
export function useOneTapRecord() {
  const dispatch = useAppDispatch();
  const resting = useRef(new Set<string>());
  return async (repeat: Repeat) => {
    const key = repeatKey(repeat);
    if (resting.current.has(key)) return;
    resting.current.add(key);
    tapHaptic();
    await Promise.all([
      dispatch(withErrorToast(repeatSkip(repeat))),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    resting.current.delete(key);
  };
}
