import { getDocumentAsync } from 'expo-document-picker';
import { notificationAsync } from 'expo-haptics';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import * as habits from '@/lib/domain/habits';
import * as listing from '@/lib/domain/listing';
import { all, one, openApp, resumeAt, settle, shows, tap, type, wait } from '@/test/phone';
import { goalOf, history, skipOn, TODAY } from '@/test/samples';

const times = (count, ...skip) => Array.from({ length: count }, () => skipOn(...skip));
const texts = (id) => all(id).map((each) => each.props.accessibilityLabel);

test('the empty Home offers starters that fill the sheet, and a restore', async () => {
  await openApp();
  expect(all('starter-chip')).toHaveLength(4);
  await tap('starter-chip');
  shows({ 'record-amount': '¥480' });
  expect(one('category-chip-cafe')).toBeChecked();
  getDocumentAsync.mockResolvedValue({ canceled: true });
  await tap('record-close', 'home-restore', 'backup-import');
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('the sheet’s code is run once before any tap, unseen and with no effect', async () => {
  const usual = jest.spyOn(habits, 'usualAmounts');
  const storage = await openApp('/', { skips: [skipOn(TODAY)] });
  expect(usual).toHaveBeenCalled();
  expect(screen.queryAllByTestId(/^(pad-|hardware-keys)/, { includeHiddenElements: true })).toEqual(
    [],
  );
  expect(storage.steps).toBe(0);
  shows({ 'latest-row': /¥480/ });
});

test('a sum saves its result, and one out of range cannot be saved', async () => {
  await openApp('/record');
  await tap('pad-1', 'pad-2', 'pad-00', 'pad-minus', 'pad-4', 'pad-5', 'pad-0', 'pad-0');
  expect(one('record-save')).toBeDisabled();
  shows({ 'record-error': /from ¥1 to ¥9,999,999/ });
  await tap('pad-delete');
  shows({ 'record-sum': '1,200 − 450', 'record-amount': '¥750' });
  await tap('record-save');
  shows({ 'total-all': '¥750' });
});

test('a pinned record is a chip that can be edited and unpinned', async () => {
  await openApp('/record?amount=480&category=cafe');
  await tap('record-pin', 'record-note-open');
  await type('record-note', 'Latte');
  await tap(
    'record-save',
    'chips-edit',
    'chip-row',
    'pad-delete',
    'record-save',
    'back',
    'repeat-chip',
  );
  shows({ 'repeat-chip': /¥48Latte/, 'total-all': '¥528' });
  await tap('chips-edit', 'chip-unpin', 'back');
  expect(all('repeat-chip')).toHaveLength(0);
});

test('two chips never look the same, and a spoken name holds the visible text', async () => {
  const favorites = ['cafe', 'snacks'].map((categoryId) => ({
    id: categoryId,
    amountYen: 480,
    categoryId,
    note: 'おやつ',
  }));
  await openApp('/', { favorites, language: 'ja' });
  expect(texts('repeat-chip')).toEqual([
    '¥480 おやつ · カフェを記録',
    '¥480 おやつ · お菓子を記録',
  ]);
  shows({ 'repeat-chip': /¥480おやつ · カフェ/ });
});

test.each([
  ['/', true, '/record'],
  ['/', false, '/'],
  ['/goals', true, '/goals'],
])('a launch at %s, with the pad setting %s, opens %s', async (path, openOnPad, expected) => {
  await openApp(path, { settings: { openOnPad } });
  expect(screen).toHavePathname(expected);
});

test('a save says what it did for the goal, and reaching one is a moment with Share', async () => {
  const goals = [goalOf({ name: 'Okinawa', isDefault: true, targetYen: 4280 })];
  await openApp('/record?amount=480', {
    goals,
    badgeAwards: [{ badgeKey: 'goals-1', earnedAt: '2026-01-01T00:00:00.000Z' }],
  });
  await tap('record-save');
  shows({ toast: /¥3,800 to Okinawa/ });
  expect(notificationAsync.mock.calls).toEqual([['success']]);

  await tap('toast-dismiss', 'record-open', 'pad-3', 'pad-8', 'pad-00', 'record-save');
  shows({ 'goal-reached': /You reached 🚄 Okinawa!/, 'home-goal-add': /Set your next goal/ });
  await tap('toast-share');
  shows({ 'share-card': /OkinawaGoal reached!/ });
});

test('after a lapse Home welcomes the user back, over a chart that is not empty', async () => {
  await openApp('/', { skips: ['02', '03', '08'].map((day) => skipOn(`2027-01-${day}`)) });
  shows({
    'home-welcome': '3 days with a skip this month',
    'streak-current': '0',
    'streak-best': '2',
  });
  expect(one('chart-month')).toBeChecked();
  expect(all('top-cafe')).toHaveLength(0);
});

test('the backup card needs 20 unsaved records over 30 days old, rests when dismissed, and exports', async () => {
  await openApp('/', { skips: [...times(18, TODAY), skipOn('2026-12-01')] });
  expect(all('backup-nudge')).toHaveLength(0);
  await tap('repeat-chip', 'backup-nudge-dismiss');
  await resumeAt('2027-02-18T12:00:00');
  expect(all('backup-nudge')).toHaveLength(0);
  await resumeAt('2027-02-19T12:00:00');
  await tap('backup-nudge');
  expect([shareAsync.mock.calls.length, all('backup-nudge').length]).toEqual([1, 0]);
  await tap('tab-settings');
  shows({ 'settings-backup': /Last export: Feb 19, 2027/ });

  screen.unmount();
  await openApp('/', { skips: times(25, '2026-12-22') });
  expect(all('backup-nudge')).toHaveLength(0);
});

test('a held item comes due, and each answer can be undone', async () => {
  await openApp('/calculator');
  await type('calc-amount', '38000');
  await tap('calc-later');
  await type('later-name', 'Headphones');
  await tap('later-save');
  shows({ 'later-row': /Headphones¥38,000 · Ask me on Jan 23/ });
  await tap('toast-dismiss', 'tab-home');
  expect(all('later-card')).toHaveLength(0);

  await resumeAt('2027-01-23T08:00:00');
  for (const [answer, total] of [
    ['later-wait', '¥0'],
    ['later-bought', '¥0'],
    ['later-skipped', '¥38,000'],
  ]) {
    await tap(answer);
    expect(all('later-card')).toHaveLength(0);
    shows({ 'total-today': total });
    await tap('toast-undo');
    shows({ 'later-card': /Still want it\?Headphones/, 'total-all': '¥0' });
  }
  await tap('later-skipped');
  await wait(500);
  shows({ 'latest-row': /HeadphonesShopping/ });
});

test('a hidden History does no work for a save, and is up to date when shown', async () => {
  await openApp('/history', { skips: history(30, { days: 20 }) });
  await tap('tab-home');
  await settle();
  const listed = jest.spyOn(listing, 'listSkips');
  await tap('record-open', 'pad-7', 'record-save');
  await wait(500);
  expect(listed.mock.calls.map(([, { limit }]) => limit)).toEqual([5]);
  await tap('tab-history');
  expect(within(one('history-list')).getByText('¥7')).toBeOnTheScreen();
});

test('a row leads with its note, and shows a time only if it was one', async () => {
  await openApp('/record?amount=480&category=cafe', { now: `${TODAY}T00:30:00` });
  await tap('record-yesterday', 'record-save', 'record-open', 'pad-1', 'record-note-open');
  fireEvent.changeText(one('record-note'), 'Walked');
  await tap('record-save', 'tab-history');
  expect(all('history-row')[0]).toHaveTextContent(/WalkedCafé · 00:30¥1$/);
  expect(all('history-row')[1]).toHaveTextContent(/Café¥480$/);
});

test('a record dated 2199 adds one month to the strip', async () => {
  await openApp('/history', { skips: [skipOn(TODAY), skipOn('2199-06-01')] });
  expect(all(/^month-/).map(({ props }) => props.testID)).toEqual([
    'month-all',
    'month-2199-06',
    'month-2027-01',
    'month-2026-12',
  ]);
});
