import NetInfo from '@react-native-community/netinfo';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { fakeStore } from '@/test/fakeStore';
import { all, one, openApp, resumeAt, shows, tap, wait } from '@/test/phone';
import { PRO, skipOn, TODAY, withOwnCategories } from '@/test/samples';

const mockNative = {};
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: mockNative,
  getNativeModule: () => mockNative,
  NATIVE_ERROR_CODES: {},
}));
// As in a release build.
jest.mock('@/lib/platform/billing/openBilling', () => ({
  getBillingKind: () => 'store',
  openBilling: () => jest.requireActual('@/lib/platform/billing/storeBilling').storeBilling,
}));

let account;
beforeEach(() => {
  const store = fakeStore();
  Object.assign(mockNative, store.native);
  account = store.account;
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
});

const isPro = () => all('paywall-active').length === 1;

test('buying opens the history and the icons, and a refund closes both', async () => {
  const skips = [skipOn('2026-01-01'), skipOn(TODAY, 1, { categoryId: 'own-0' })];
  await openApp('/history', { skips, categories: withOwnCategories(1) });
  const icon = () => one('history-row').findByProps({ size: 22 }).props.name;
  expect([all('history-row').length, icon()]).toEqual([1, 'tag']);

  await tap('history-locked');
  shows({ 'paywall-buy': 'Buy for ¥980' });
  expect(screen.queryAllByText(/Family sharing/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await tap('paywall-buy', 'back');
  expect([all('history-row').length, icon()]).toEqual([2, 'taxi']);
  expect(account.finished).toContain(account.purchase.id);

  account.purchase = null;
  await resumeAt(`${TODAY}T14:00:00`);
  expect([all('history-row').length, icon()]).toEqual([1, 'tag']);
});

test('a pending purchase is still pending on return, and its approval arrives by itself', async () => {
  await openApp('/settings');
  await wait(1000);
  account.next = 'ask';
  await tap('settings-pro', 'paywall-buy', 'back', 'settings-pro');
  shows({ 'paywall-notice': 'Pending approval' });
  act(() => account.approve());
  await wait();
  expect([isPro(), all('paywall-notice').length]).toEqual([true, 0]);
});

test('cancelling says nothing, and a purchase that was delivered before still completes', async () => {
  await openApp('/paywall');
  account.next = 'cancel';
  await tap('paywall-buy');
  expect([isPro(), all(/^paywall-(error|notice)$/).length]).toEqual([false, 0]);
  account.next = 'silent';
  await tap('paywall-buy');
  expect(isPro()).toBe(true);
});

test('after a reinstall Restore brings Pro back, a family member’s included', async () => {
  const { rows } = await openApp('/paywall');
  await tap('paywall-restore');
  shows({ 'paywall-notice': /No Pro purchase was found/ });
  account.grant(Platform.OS === 'ios' ? { ownershipTypeIOS: 'family_shared' } : {});
  await tap('paywall-restore');
  expect(JSON.parse(rows.get('savings:head')).install.entitlement).toMatchObject({
    isPro: true,
    source: Platform.OS === 'ios' ? 'family' : 'restore',
  });
});

test('while Restore waits Buy is off, and a cancelled sign-in blames no connection', async () => {
  await openApp('/paywall');
  account.cancelsSignIn = true;
  mockNative.getAvailableItems = () => new Promise((resolve) => setTimeout(resolve, 200, []));
  await tap('paywall-restore');
  expect(one('paywall-buy')).toBeDisabled();
  await wait(500);
  expect(all('paywall-error')).toHaveLength(0);
  shows({ 'paywall-notice': Platform.OS === 'ios' ? /Restore didn't finish/ : /No Pro purchase/ });
  expect(one('paywall-buy')).toBeEnabled();
});

test.each([
  [{}, [/You're offline/]],
  [{ entitlement: PRO }, []],
])('offline with %j', async (data, messages) => {
  NetInfo.fetch.mockResolvedValue({ isConnected: false });
  await openApp('/paywall', data);
  expect(all('paywall-error').map(({ props }) => props.children)).toEqual(
    messages.map((each) => expect.stringMatching(each)),
  );
});

test('a purchase that a full disk cannot note says so, and Retry does not buy again', async () => {
  const storage = await openApp('/paywall');
  storage.capacity = 0;
  await tap('paywall-buy');
  shows({ 'paywall-error': /You own Pro/ });
  const { id } = account.purchase;
  storage.capacity = Infinity;
  await tap('paywall-retry');
  expect([isPro(), account.purchase.id]).toEqual([true, id]);
});

test.each(['/paywall', '/settings/theme'])(
  '%s shows the colours and icons that it sells',
  async (path) => {
    await openApp(path);
    const samples = (id) => screen.getByTestId(id, { includeHiddenElements: true }).children;
    expect([samples('pro-colours').length, samples('pro-icons').length]).toEqual([9, 6]);
  },
);
