import { useRef } from 'react';

import { repeatKey, type Repeat } from '@/lib/domain/habits';
import { tick } from '@/lib/platform/haptics';
import { orToast } from '@/lib/store/thunks/commit';
import { repeatSkip } from '@/lib/store/thunks/skips';

import { useSend } from './useStore';

const DOUBLE_TAP_MS = 400;

/** Saves at once. The same tap is ignored until that is done and a double tap has passed. */
export function useOneTapRecord() {
  const send = useSend();
  const resting = useRef(new Set<string>());
  return async (repeat: Repeat) => {
    const key = repeatKey(repeat);
    if (resting.current.has(key)) return;
    resting.current.add(key);
    tick();
    await Promise.all([
      send(orToast(repeatSkip(repeat))),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    resting.current.delete(key);
  };
}
