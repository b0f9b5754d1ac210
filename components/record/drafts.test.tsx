import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  all,
  one,
  openApp,
  pickDay,
  settle,
  shows,
  storedSkips,
  tap,
  tapAt,
  type,
  wait,
  setAppState,
} from '@/test/phone';
import { goalOf, PRO, skipOn, TODAY, withOwnCategories } from '@/test/samples';

const DECEMBER = {
  skips: [skipOn('2026-12-20')],
  goals: [goalOf({ isDefault: true }), goalOf({ id: 'desk' })],
};
const times = (count, ...skip) => Array.from({ length: count }, () => skipOn(...skip));
const hiding = (id) => withOwnCategories(0).map((each) => ({ ...each, hidden: each.id === id }));

describe('the second half of a double tap', () => {
  test('presses nothing that the first brought up or uncovered', async () => {
    const { rows } = await openApp('/settings/backup', { skips: times(2, TODAY) });
    await tapAt(200, 500, 'erase-open', 'erase-confirm');
    await wait(500);
    await tapAt(200, 500, 'question-cancel');
    await tap('back', 'record-open');
    await tapAt(30, 300, 'record-close', 'repeat-chip');
    expect(await storedSkips(rows)).toHaveLength(2);
  });

  test('counts on the pad, and a quick tap elsewhere never waits', async () => {
    await openApp();
    await tapAt(320, 740, 'record-open');
    await tapAt(60, 620, 'pad-4', 'pad-4', 'pad-0', 'record-save');
    shows({ 'total-all': '¥440' });
  });
});

describe('what is shown is what is saved', () => {
  test('Yesterday, tapped twice, goes back to the day before it', async () => {
    const { rows } = await openApp('/history', DECEMBER);
    await tap('history-row', 'record-yesterday', 'record-yesterday', 'record-save');
    expect(await storedSkips(rows)).toMatchObject([{ occurredAt: '2026-12-20T09:00:00' }]);
    await tap('history-row');
    await pickDay('record-date', '2027-01-05');
    await tap('record-yesterday', 'record-yesterday', 'record-save');
    expect(await storedSkips(rows)).toMatchObject([{ occurredAt: '2027-01-05T09:00:00' }]);
  });

  test('Record again takes the date and goal on screen, and says so when it means today', async () => {
    const { rows } = await openApp('/history', DECEMBER);
    await tap('history-row');
    shows({ 'record-again': /Again today/ });
    await tap('record-yesterday', 'record-goal', 'goal-chip-desk', 'record-again');
    expect(await storedSkips(rows)).toMatchObject([
      { goalId: null },
      { goalId: 'desk', occurredAt: expect.stringMatching(/^2027-01-19/) },
    ]);
  });

  test('one-tap chips follow an edit and an Undo', async () => {
    await openApp('/category/cafe', { skips: [skipOn(TODAY, 4800)] });
    await tap('category-row', 'pad-delete', 'record-save');
    expect(all('category-usual')).toHaveLength(1);
    await tap('category-usual', 'back');
    shows({ 'repeat-chip': /¥480Café/ });
    fireEvent.press(all('toast-undo').at(-1));
    await wait();
    expect(all('repeat-chip')).toHaveLength(0);
  });

  test('a large amount is asked about by every route but a favourite', async () => {
    const favorites = [{ id: 'rent', amountYen: 200_000, categoryId: 'other', note: null }];
    await openApp('/', { skips: times(2, '2027-01-10', 150_000), favorites });
    await tap('repeat-chip');
    fireEvent.press(all('repeat-chip')[1]);
    await wait();
    shows({ dialog: /Save ¥150,000\?/ });
    await tap('question-cancel');
    shows({ 'total-today': '¥200,000' });
  });

  test('a link opens on a hidden category, and a past period on its last day', async () => {
    await openApp('/category/cafe', { categories: hiding('cafe'), skips: [skipOn('2026-11-05')] });
    await tap('category-record');
    expect(one('category-chip-cafe')).toBeChecked();
    act(() => router.replace('/categories'));
    await wait();
    await tap('period-earlier', 'breakdown-record', 'pad-5', 'record-save');
    shows({ 'period-name': 'December 2026', 'insight-total': '¥5' });
  });

  test.each([
    [null, 1],
    [PRO, 0],
  ])(
    'moving a record out of the free window, with Pro %j, asks %d time',
    async (entitlement, questions) => {
      await openApp('/history', { ...DECEMBER, entitlement });
      await tap('history-row');
      await pickDay('record-date', '2026-11-30');
      await tap('record-save');
      expect(screen.queryAllByText(/can't be seen or changed without Pro/)).toHaveLength(questions);
    },
  );

  test('a digit after a usual amount starts a new one', async () => {
    await openApp('/record?category=cafe', { skips: [skipOn(TODAY)] });
    await tap('usual-amount', 'pad-5');
    shows({ 'record-amount': '¥5' });
  });
});

test('saving remembers the category, unless it is then hidden', async () => {
  await openApp('/record?amount=1');
  await tap('category-chip-snacks', 'record-save', 'record-open');
  expect(one('category-chip-snacks')).toBeChecked();
  await tap(
    'record-close',
    'tab-settings',
    'settings-categories',
    'category-row-snacks',
    'category-hide',
    'category-save',
    'back',
    'tab-home',
    'record-open',
  );
  expect(one('category-chip-convenience-store')).toBeChecked();
  expect(all('category-chip-snacks')).toHaveLength(0);
});

describe('leaving a draft', () => {
  const data = { ...DECEMBER, entitlement: PRO };

  test.each([
    ['a category’s colour', '/settings/category?id=cafe', ['colour-red', 'back']],
    ['its icon', '/settings/category?id=cafe', ['icon-open', 'icon-taxi', 'back']],
    ['its Hide', '/settings/category?id=cafe', ['category-hide', 'back']],
    ['a goal’s emoji', '/goal-form?id=trip', ['emoji-🏠', 'back']],
    ['its default', '/goal-form?id=trip', ['goal-default', 'back']],
    ['a held item’s wait', '/later?amount=500', ['later-wait-7', 'back']],
    ['an edited amount, on Share', '/history', ['history-row', 'pad-0', 'record-share']],
    [
      'an edited category, on the backdrop',
      '/history',
      ['history-row', 'category-chip-snacks', 'sheet-backdrop'],
    ],
    ['a half-made category', '/record', ['category-new', 'preset-taxi', 'record-close']],
    ['a new record’s day', '/record', ['record-yesterday', 'record-close']],
    ['its pin', '/record', ['record-pin', 'record-close']],
  ])('asks about %s', async (_, path, taps) => {
    await openApp(path, data);
    await tap(...taps, 'discard-confirm');
    expect(all(/^(record|category|goal|later)-save$/)).toHaveLength(0);
  });

  test('asks about a deadline', async () => {
    await openApp('/goal-form?id=trip', data);
    await pickDay('goal-deadline', '2027-04-30');
    await tap('back');
    shows({ dialog: /Discard your changes\?/ });
  });

  test.each([
    ['an amount and a category', '/record', ['pad-5', 'category-chip-snacks', 'record-close']],
    [
      'a change that was taken back',
      '/history',
      [
        'history-row',
        'pad-0',
        'pad-delete',
        'record-yesterday',
        'record-yesterday',
        'record-close',
      ],
    ],
  ])('drops %s without asking', async (_, path, taps) => {
    await openApp(path, data);
    await tap(...taps);
    expect(all(/^(record-save|discard-confirm)$/)).toHaveLength(0);
  });

  test('keeps the note when the user stays', async () => {
    await openApp('/record');
    await tap('record-note-open');
    await type('record-note', 'Walked');
    await tap('record-close', 'question-cancel', 'record-note-done');
    shows({ 'record-note-open': /Walked/ });
  });
});

describe('an Undo', () => {
  test('waits behind the sheet', async () => {
    await openApp('/record?amount=480');
    await tap('record-save');
    await wait(3000);
    await tap('record-open');
    await wait(10_000);
    await tap('record-close');
    await wait(1500);
    expect(all('toast-undo')).toHaveLength(1);
    await wait(700);
    expect(all('toast-undo')).toHaveLength(0);
  });

  test('is not replaced by the next chip’s, and waits behind a fourth', async () => {
    await openApp('/', { skips: times(2, '2027-01-10') });
    await tap('repeat-chip', 'repeat-chip', 'repeat-chip', 'repeat-chip');
    expect(all('toast-undo')).toHaveLength(3);
    await wait(5100);
    await tap('toast-undo');
    shows({ 'total-today': '¥1,440' });
  });

  test('of a merge has no time limit', async () => {
    await openApp('/settings/category?id=cafe', { skips: times(60, TODAY) });
    await tap('category-delete', 'replace-with-snacks', 'category-delete-confirm');
    await wait(60_000);
    await tap('toast-undo');
    await settle();
    shows({ 'latest-row': /Café/ });
  });
});

test('an Undo’s seconds stop while another app is in front', async () => {
  await openApp('/record?amount=480');
  await tap('record-save');
  await wait(3000);
  await setAppState('background');
  await wait(60_000);
  await setAppState('active');
  shows({ 'toast-undo': 'Undo' });
  await wait(2000);
  expect(all('toast')).toHaveLength(0);
});

test('a hint gives way to the reason that a save failed', async () => {
  const storage = await openApp('/record');
  await tap('pad-4', 'pad-00', 'pad-00', 'pad-00', 'pad-1');
  shows({ 'record-error': /up to ¥9,999,999/ });
  storage.faultAt = () => 'fail';
  await tap('record-save', 'record-confirm');
  shows({ 'record-error': /Couldn't save/ });
});

test('the pin answers every tap, also after the amount has changed', async () => {
  const favorites = [{ id: 'tea', amountYen: 300, categoryId: 'cafe', note: null }];
  await openApp('/record?like=tea', { favorites });
  await tap('record-pin', 'pad-5', 'record-pin');
  expect(one('record-pin')).toBeChecked();
});

test('a record taken off its archived goal can be put back before saving', async () => {
  const skip = skipOn(TODAY, 480, { goalId: 'trip' });
  await openApp('/history', { skips: [skip], goals: [goalOf({ status: 'archived' })] });
  await tap('history-row', 'record-goal', 'goal-chip-none', 'record-goal', 'goal-chip-trip');
  shows({ 'record-goal': /Trip to Kyoto/ });
});
