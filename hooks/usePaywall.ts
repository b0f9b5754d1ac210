import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Product } from '@/lib/platform/billing/billing';
import { billingKind, buyPro, fetchProduct, restorePro } from '@/lib/store/thunks/pro';

import { useAppDispatch } from './store';

type Step = 'price' | 'buy' | 'restore';
type Status = { step: Step; result: 'running' | 'quiet' | 'pending' | 'nothing' | 'error' };

export function usePaywall() {
  const dispatch = useAppDispatch();
  const [kind] = useState(() => dispatch(billingKind()));
  const [product, setProduct] = useState<Product>();
  const [status, setStatus] = useState<Status>({
    step: 'price',
    result: kind ? 'running' : 'quiet',
  });
  const paying = useRef(false);

  const loadPrice = () =>
    dispatch(fetchProduct()).then((found) => {
      setProduct(found);
      setStatus((old) =>
        old.step === 'price' ? { step: 'price', result: found ? 'quiet' : 'error' } : old,
      );
    });

  const onOpen = useEffectEvent(loadPrice);
  useEffect(() => {
    if (kind) void onOpen();
  }, [kind]);

  async function run(step: Step) {
    if (paying.current) return;
    setStatus({ step, result: 'running' });
    if (step === 'price') return loadPrice();
    paying.current = true;
    const outcome = await (step === 'buy' ? dispatch(buyPro()) : dispatch(restorePro()));
    paying.current = false;
    const needsWords = outcome === 'pending' || outcome === 'nothing' || outcome === 'error';
    setStatus({ step, result: needsWords ? outcome : 'quiet' });
    // Buy needs a price, and the step that failed to get one is no longer on offer to retry.
    if (!product) await loadPrice();
  }

  return { kind, product, status, run };
}
