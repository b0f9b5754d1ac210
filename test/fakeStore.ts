import { PRO_PRODUCT_ID } from '@/lib/platform/billing/billing';

const isApple = process.env.EXPO_OS === 'ios';
// The library remembers the transactions that it has seen, from one test to the next.
let serial = 0;

/**
 * expo-iap's native module, as its JavaScript calls it. The real library runs on top.
 * `account` is the store's side, and outlives a reinstall.
 */
export function fakeStore() {
  const listeners = new Set();
  const emit = (name, event) =>
    [...listeners].forEach((each) => each.name === name && each.listener(event));

  const account = {
    purchase: null,
    /** What the next purchase does: `buy`, `ask` (needs approval), `cancel` or `silent` (delivered before). */
    next: 'buy',
    cancelsSignIn: false,
    finished: [],
    grant(fields = {}) {
      const id = `transaction-${++serial}`;
      const own = isApple
        ? { store: 'apple', transactionId: id }
        : { store: 'google', purchaseToken: id, isAcknowledgedAndroid: false };
      account.purchase = {
        id,
        productId: PRO_PRODUCT_ID,
        transactionDate: 1,
        quantity: 1,
        purchaseState: 'purchased',
        isAutoRenewing: false,
        ...own,
        ...fields,
      };
      return account.purchase;
    },
    approve: () => emit('purchase-updated', account.grant()),
  };

  // iOS both emits an error and throws it. Android only emits.
  function fail(code) {
    emit('purchase-error', { code, message: code });
    if (isApple) throw Object.assign(new Error(code), { code });
    return [];
  }

  const native = {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    initConnection: async () => true,
    fetchProducts: async () => [
      {
        id: PRO_PRODUCT_ID,
        displayPrice: '¥980',
        type: 'in-app',
        platform: process.env.EXPO_OS,
        ...(isApple && { isFamilyShareableIOS: true }),
      },
    ],
    getAvailableItems: async () => (account.purchase ? [account.purchase] : []),
    finishTransaction: async ({ id }) => void account.finished.push(id),
    acknowledgePurchaseAndroid: async (token) => void account.finished.push(token),
    async syncIOS() {
      if (account.cancelsSignIn)
        throw Object.assign(new Error('Request Canceled'), { code: 'user-cancelled' });
      return true;
    },
    async requestPurchase() {
      if (account.next === 'cancel') return fail('user-cancelled');
      if (account.next === 'ask' && isApple) return fail('deferred-payment');
      if (account.next === 'silent' && !isApple) return account.grant() && fail('already-owned');
      const purchase = account.grant(account.next === 'ask' ? { purchaseState: 'pending' } : {});
      if (account.next !== 'silent') emit('purchase-updated', purchase);
      return isApple ? purchase : [];
    },
  };
  return { account, native };
}
