import { startTransition, useEffect, useState } from 'react';

import { afterNextFrame } from './afterNextFrame';

/** Counts up to `total`, a step at a time and at low priority, for drawing that a tap may interrupt. */
export function useStagedCount(total: number, isRunning: boolean): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!isRunning || count >= total) return;
    return afterNextFrame(() => startTransition(() => setCount(count + 1)));
  }, [count, total, isRunning]);
  return count;
}
