import { startTransition, useEffect, useState } from 'react';

import type { Ledger } from '@/lib/domain/model';
import { selectLedger } from '@/lib/store/selectors';

import { afterNextFrame } from './afterNextFrame';
import { useAppSelector } from './store';

/** The ledger for charts and summaries, which draw a frame after the totals have. */
export function useDeferredLedger(): Ledger {
  const ledger = useAppSelector(selectLedger);
  const [deferred, setDeferred] = useState(ledger);
  useEffect(
    () =>
      ledger === deferred
        ? undefined
        : afterNextFrame(() => startTransition(() => setDeferred(ledger))),
    [ledger, deferred],
  );
  return deferred;
}
