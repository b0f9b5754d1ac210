import { useEffect, useEffectEvent, useState } from 'react';

import type { Product } from '@/lib/platform/billing/billing';
import { getBillingKind } from '@/lib/platform/billing/openBilling';
import { buyPro, fetchProduct, restorePro } from '@/lib/store/thunks/pro';

import { useAppDispatch } from './store';

type Step = 'price' | 'buy' | 'restore';

type Status = {
  running: Step | null;
  /** `step` is what Retry runs. */
  failure?: { step: Step; reason: 'offline' | 'notStored' | Step };
  notice?: 'nothing' | 'unfinished';
};

function statusAfter(step: Step, outcome: string): Status {
  if (outcome === 'offline') return { running: null, failure: { step, reason: outcome } };
  // The store has the purchase already, so Retry only has to fetch it.
  if (outcome === 'notStored')
    return { running: null, failure: { step: 'restore', reason: outcome } };
  if (outcome === 'error') return { running: null, failure: { step, reason: step } };
  if (outcome === 'cancelled' && step === 'restore') return { running: null, notice: 'unfinished' };
  return { running: null, notice: outcome === 'nothing' ? outcome : undefined };
}

export function usePaywall() {
  const dispatch = useAppDispatch();
  const kind = getBillingKind();
  const [product, setProduct] = useState<Product>();
  const [status, setStatus] = useState<Status>({ running: kind ? 'price' : null });

  const loadPrice = () =>
    dispatch(fetchProduct()).then((answer) => {
      if (typeof answer !== 'string') setProduct(answer);
      setStatus((old) =>
        old.running === 'price'
          ? statusAfter('price', typeof answer === 'string' ? answer : 'done')
          : old,
      );
    });

  const onOpen = useEffectEvent(loadPrice);
  useEffect(() => {
    if (kind) void onOpen();
  }, [kind]);

  async function run(step: Step) {
    setStatus({ running: step });
    if (step === 'price') return loadPrice();
    setStatus(
      statusAfter(step, await (step === 'buy' ? dispatch(buyPro()) : dispatch(restorePro()))),
    );
    // Buy needs a price, and the step that failed to get one is no longer on offer to retry.
    if (!product) await loadPrice();
  }

  return { kind, product, ...status, run };
}
