import { startTransition, useEffect, useState } from 'react';

import type { Ledger } from '@/lib/domain/model';
import { selectLedger } from '@/lib/store/selectors';

import { afterNextFrame } from './afterNextFrame';
import { useAppStore } from './store';

/** The ledger for charts and summaries, which draw a frame after the totals have, and not with them too. */
export function useDeferredLedger(): Ledger {
  const store = useAppStore();
  const [ledger, setLedger] = useState(() => selectLedger(store.getState()));

  useEffect(() => {
    let cancel: (() => void) | undefined;
    function catchUp() {
      cancel?.();
      const latest = selectLedger(store.getState());
      if (latest !== ledger)
        cancel = afterNextFrame(() => startTransition(() => setLedger(latest)));
    }
    catchUp();
    const unsubscribe = store.subscribe(catchUp);
    return () => {
      unsubscribe();
      cancel?.();
    };
  }, [store, ledger]);

  return ledger;
}
