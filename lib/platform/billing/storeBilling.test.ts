import * as iap from 'expo-iap';

import { PRO_PRODUCT_ID as productId } from './billing';
import { openBilling } from './openBilling';
import { storeBilling } from './storeBilling';

const mockListeners = { update: new Set(), error: new Set() };

jest.mock('expo-iap', () => {
  const listen = (kind) => (listener) => {
    mockListeners[kind].add(listener);
    return { remove: () => mockListeners[kind].delete(listener) };
  };
  return {
    ErrorCode: jest.requireActual('../../../node_modules/expo-iap/build/types').ErrorCode,
    purchaseUpdatedListener: listen('update'),
    purchaseErrorListener: listen('error'),
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    restorePurchases: jest.fn(),
  };
});

const emit = (kind, event) => mockListeners[kind].forEach((listener) => listener(event));
const paid = { productId, purchaseState: 'purchased' };

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: productId, displayPrice: '¥980' }]);
  iap.finishTransaction.mockResolvedValue();
  iap.getAvailablePurchases.mockResolvedValue([]);
});

test('the price and family sharing come from the store', async () => {
  expect(await storeBilling.getProduct()).toEqual({
    productId,
    price: '¥980',
    familyShareable: false,
  });
  iap.fetchProducts.mockResolvedValue([
    { id: productId, displayPrice: '$5', isFamilyShareableIOS: true },
  ]);
  expect(await storeBilling.getProduct()).toMatchObject({ price: '$5', familyShareable: true });
});

test.each([
  ['update', paid, 'purchased', 1],
  ['update', { productId, purchaseState: 'pending' }, 'pending', 0],
  ['update', { productId, purchaseState: 'unknown' }, 'error', 0],
  ['error', { code: 'user-cancelled' }, 'cancelled', 0],
  ['error', { code: 'deferred-payment' }, 'pending', 0],
  ['error', { code: 'network-error' }, 'error', 0],
])('a purchase that gets the %s %j is %s', async (kind, event, outcome, finished) => {
  iap.requestPurchase.mockImplementation(async () => {
    emit('update', { ...paid, productId: 'something.else' });
    setTimeout(() => emit(kind, event));
  });
  expect(await storeBilling.purchase()).toBe(outcome);
  expect(iap.finishTransaction.mock.calls).toEqual(
    Array(finished).fill([{ purchase: paid, isConsumable: false }]),
  );
  expect(mockListeners.update.size + mockListeners.error.size).toBe(0);
});

test('already owned is a restore, settled once when iOS both emits and throws', async () => {
  iap.getAvailablePurchases.mockResolvedValue([paid]);
  iap.requestPurchase.mockImplementation(async () => {
    emit('error', { code: 'already-owned' });
    throw Object.assign(new Error('Owned'), { code: 'already-owned' });
  });
  expect(await storeBilling.purchase()).toBe('purchased');
  expect(iap.getAvailablePurchases).toHaveBeenCalledTimes(1);
});

test('a request that only throws still settles', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });
  expect(await storeBilling.purchase()).toBe('cancelled');
});

test.each([
  [paid, { source: 'purchase', productId }, 1],
  [{ ...paid, isAcknowledgedAndroid: false }, { source: 'purchase', productId }, 1],
  [{ ...paid, isAcknowledgedAndroid: true }, { source: 'purchase', productId }, 0],
  [{ ...paid, ownershipTypeIOS: 'family_shared' }, { source: 'family', productId }, 1],
  [{ ...paid, ownershipTypeIOS: 'FAMILY_SHARED' }, { source: 'family', productId }, 1],
  [{ ...paid, purchaseState: 'pending' }, null, 0],
  [{ ...paid, revocationDateIOS: 1 }, null, 0],
])('a check that finds %j', async (purchase, ownership, finished) => {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  iap.finishTransaction.mockRejectedValue(new Error('Try later'));
  expect(await storeBilling.getEntitlement()).toEqual(ownership);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(finished);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test.each([
  ['no connection', () => iap.initConnection.mockResolvedValue(false)],
  ['no native module', () => iap.initConnection.mockImplementation(() => JSON.parse('{'))],
  ['a failed query', () => iap.getAvailablePurchases.mockRejectedValue(new Error('Down'))],
  ['an empty list and no product', () => iap.fetchProducts.mockResolvedValue([])],
  ['an empty list and a null answer', () => iap.fetchProducts.mockResolvedValue(null)],
])('%s is unknown, never "not entitled"', async (_, arrange) => {
  arrange();
  await expect(storeBilling.getEntitlement()).rejects.toThrow();
});

test('Restore syncs with the store first', async () => {
  iap.restorePurchases.mockImplementation(async () =>
    iap.getAvailablePurchases.mockResolvedValue([paid]),
  );
  expect(await storeBilling.restore()).toEqual({ source: 'restore', productId });
});

test('a release build gets the real store, whatever is cached', () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(openBilling(true)).toBe(storeBilling);
  expect(globalThis.testStore).toBeUndefined();
  development.restore();
  expect(openBilling(true)).toMatchObject({ isPro: true });
});
