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
import type { RootState, AppThunk } from '../types';

import { commit, type WriteThunk } from './commit';
import { track } from './track';

const CHECK_TIMEOUT_MS = 15_000;

const cached = (state: RootState) => state.persisted.device.entitlement;

function unlessSlow<Result>(answer: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The store is slow')), CHECK_TIMEOUT_MS);
  });
  return Promise.race([answer, timeout]).finally(() => clearTimeout(timer));
}

/** Resolves to undefined when the store gives no answer: absent, offline or failing. */
const askStore =
  <Result>(ask: (billing: Billing) => Promise<Result>): AppThunk<Promise<Result | undefined>> =>
  async (_, __, { billing, isOnline }) => {
    try {
      const store = billing();
      return store && (await isOnline()) ? await ask(store) : undefined;
    } catch {
      return undefined;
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

export const billingKind =
  (): AppThunk<Billing['kind'] | undefined> =>
  (_, __, { billing }) =>
    billing()?.kind;

export const fetchProduct = (): AppThunk<Promise<Product | undefined>> =>
  askStore((billing) => unlessSlow(billing.getProduct()));

const askOwnership =
  (
    ask: (billing: Billing) => Promise<Ownership | null>,
  ): AppThunk<Promise<'restored' | 'nothing' | 'error'>> =>
  async (dispatch, getState) => {
    const askedOn = cached(getState());
    const ownership = await dispatch(askStore(ask));
    if (ownership === undefined || (await dispatch(cacheAnswer(ownership, askedOn))))
      return 'error';
    return ownership ? 'restored' : 'nothing';
  };

export const checkEntitlement = () =>
  askOwnership((billing) => unlessSlow(billing.getEntitlement()));

// No time limit: the store may be waiting for the user to sign in.
export const restorePro = () => askOwnership((billing) => billing.restore());

export const buyPro = (): AppThunk<Promise<PurchaseOutcome>> => async (dispatch) => {
  const outcome = (await dispatch(askStore((billing) => billing.purchase()))) ?? 'error';
  dispatch(track('purchase', { outcome }));
  if (outcome !== 'purchased') return outcome;
  const error = await dispatch(
    cacheAnswer({ source: 'purchase', productId: PRO_PRODUCT_ID }, null),
  );
  return error ? 'error' : 'purchased';
};
