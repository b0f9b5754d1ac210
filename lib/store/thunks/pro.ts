import { isSameUtcDay } from '@/lib/domain/days';
import type { Entitlement } from '@/lib/domain/model';
import {
  PRO_PRODUCT_ID,
  type Billing,
  type Ownership,
  type Product,
  type PurchaseOutcome,
} from '@/lib/platform/billing/billing';

import { deviceChanged } from '../deviceSlice';
import { selectDevice } from '../selectors';
import { purchasePendingChanged } from '../sessionSlice';
import type { AppThunk, RootState } from '../types';

import { commit, type WriteThunk } from './commit';
import { track } from './track';

const CHECK_TIMEOUT_MS = 15_000;

type NoAnswer = 'offline' | 'error';

const cached = (state: RootState) => selectDevice(state).entitlement;

function unlessSlow<Result>(answer: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The store is slow')), CHECK_TIMEOUT_MS);
  });
  return Promise.race([answer, timeout]).finally(() => clearTimeout(timer));
}

const askStore =
  <Result>(ask: (billing: Billing) => Promise<Result>): AppThunk<Promise<Result | NoAnswer>> =>
  async (_, __, { billing, isOnline }) => {
    try {
      const store = billing();
      if (!store) return 'error';
      return (await isOnline()) ? await ask(store) : 'offline';
    } catch {
      return 'error';
    }
  };

/** `askedOn` is the cache when the question was put. A "no" from before a purchase is stale. */
const cacheAnswer = (ownership: Ownership | null, askedOn: Entitlement | null): WriteThunk =>
  commit((state, now) => {
    const old = cached(state);
    const verifiedAt = now.instant;
    if (!ownership) {
      if (!old?.isPro || old !== askedOn) return null;
      return { event: deviceChanged({ entitlement: { ...old, isPro: false, verifiedAt } }) };
    }

    // A routine check cannot tell a restore from a purchase, and needs no more than a write a day.
    const source =
      ownership.source === 'purchase' && old?.isPro && old.source === 'restore'
        ? 'restore'
        : ownership.source;
    if (old?.isPro && old.source === source && isSameUtcDay(old.verifiedAt, verifiedAt))
      return null;
    return {
      event: deviceChanged({ entitlement: { ...ownership, source, isPro: true, verifiedAt } }),
    };
  });

export const fetchProduct = (): AppThunk<Promise<Product | NoAnswer>> =>
  askStore((billing) => unlessSlow(billing.getProduct()));

const askOwnership =
  (
    ask: (billing: Billing) => Promise<Ownership | null | 'cancelled'>,
  ): AppThunk<Promise<'restored' | 'nothing' | 'cancelled' | 'notStored' | NoAnswer>> =>
  async (dispatch, getState) => {
    const askedOn = cached(getState());
    const answer = await dispatch(askStore(ask));
    if (typeof answer === 'string') return answer;
    const error = await dispatch(cacheAnswer(answer, askedOn));
    if (!answer) return 'nothing';
    dispatch(purchasePendingChanged(false));
    return error ? 'notStored' : 'restored';
  };

export const checkEntitlement = () =>
  askOwnership((billing) => unlessSlow(billing.getEntitlement()));

// No time limit: the store may be waiting for the user to sign in.
export const restorePro = () => askOwnership((billing) => billing.restore());

/** An approval can arrive at any time. Returns a function that stops listening. */
export const watchPurchases =
  (): AppThunk<(() => void) | undefined> =>
  (dispatch, _, { billing }) =>
    billing()?.onPurchased((ownership) => {
      dispatch(purchasePendingChanged(false));
      void dispatch(cacheAnswer(ownership, null));
    });

export const buyPro =
  (): AppThunk<Promise<PurchaseOutcome | 'offline' | 'notStored'>> => async (dispatch) => {
    const outcome = await dispatch(askStore((billing) => billing.purchase()));
    if (outcome === 'offline') return outcome;
    dispatch(track('purchase', { outcome }));
    if (outcome === 'pending' || outcome === 'purchased')
      dispatch(purchasePendingChanged(outcome === 'pending'));
    if (outcome !== 'purchased') return outcome;
    const error = await dispatch(
      cacheAnswer({ source: 'purchase', productId: PRO_PRODUCT_ID }, null),
    );
    return error ? 'notStored' : 'purchased';
  };
