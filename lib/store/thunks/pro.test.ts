import { PRO } from '@/test/samples';
import { launch } from '@/test/storeKit';

import { selectIsPro } from '../selectors';

import { buyPro, checkEntitlement, fetchProduct, restorePro } from './pro';
import { changeSettings } from './settings';

async function withStore(data) {
  const app = await launch({ data });
  await app.dispatch(fetchProduct());
  return { app, store: app.world.billing };
}

afterEach(() => jest.useRealTimers());

test.each([
  [{ outcome: 'purchased' }, 'purchased', true],
  [{ outcome: 'cancelled' }, 'cancelled', false],
  [{ outcome: 'pending' }, 'pending', false],
  [{ outcome: 'error' }, 'error', false],
  [{ throws: true }, 'error', false],
])('buying with %j', async (call, outcome, isPro) => {
  const { app, store } = await withStore();
  store.onNextCall(call);
  expect(await app.dispatch(buyPro())).toBe(outcome);
  expect((await app.relaunch()).select(selectIsPro)).toBe(isPro);
});

test('Restore brings Pro to a fresh install, or says there is none', async () => {
  const { app, store } = await withStore();
  expect(await app.dispatch(restorePro())).toBe('nothing');
  store.isPro = true;
  expect(await app.dispatch(restorePro())).toBe('restored');
  await app.dispatch(checkEntitlement());
  expect(app.device().entitlement).toMatchObject({ isPro: true, source: 'restore' });
});

test('only a store that answers takes Pro away, and the choices stay', async () => {
  const { app, store } = await withStore({ entitlement: PRO, settings: { themeColor: 'pink' } });
  store.isPro = false;

  app.world.online = false;
  await app.dispatch(checkEntitlement());
  app.world.online = true;
  store.onNextCall({ throws: true });
  await app.dispatch(checkEntitlement());
  jest.useFakeTimers();
  store.onNextCall({ delayMs: 20_000 });
  await Promise.all([app.dispatch(checkEntitlement()), jest.advanceTimersByTimeAsync(21_000)]);
  expect(app.device().entitlement).toEqual(PRO);

  await app.dispatch(checkEntitlement());
  expect(app.select(selectIsPro)).toBe(false);
  expect(app.userData().settings.themeColor).toBe('pink');
});

test('a "no" asked for before a purchase does not undo it', async () => {
  const { app, store } = await withStore();
  let answer;
  store.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const checking = app.dispatch(checkEntitlement());
  await app.dispatch(buyPro());
  answer(null);
  await checking;
  expect(app.select(selectIsPro)).toBe(true);
});

test('diagnostics carry no user data, are bounded, and stop on opt-out', async () => {
  const app = await launch();
  for (let count = 0; count < 101; count++) await app.record(480, { note: 'private' });
  const events = Array(100).fill({ name: 'recorded', props: { via: 'sheet' } });
  expect(app.diagnostics.events).toEqual(events);
  await app.dispatch(changeSettings({ diagnosticsEnabled: false }));
  await app.dispatch(buyPro());
  expect(app.diagnostics.events).toEqual(events);
});
