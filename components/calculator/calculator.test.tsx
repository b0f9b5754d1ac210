import { screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { shiftDay } from '@/lib/domain/days';
import { all, one, openApp, settle, shows, tap, type } from '@/test/phone';
import { goalOf, skipOn, TODAY } from '@/test/samples';

const ago = (days, ...rest) => days.map((back) => skipOn(shiftDay(TODAY, -back), ...rest));
const COFFEES = ago([0, 3, 6, 9, 13], 480);
const skips = [...COFFEES, ...ago([5], 38_000, { categoryId: 'shopping', note: 'Headphones' })];

test('a purchase is once by default, answered once, and put in the user’s own terms', async () => {
  await openApp('/calculator', {
    skips: COFFEES,
    goals: [goalOf({ name: 'Okinawa', targetYen: 80_000 })],
  });
  await type('calc-amount', '38000');
  expect(one('calc-amount')).toHaveDisplayValue('38,000');
  expect(screen.getAllByText('¥51,275')).toHaveLength(1);
  shows({ 'calc-terms': 'That price is 79 Café skips · 8 months at your pace · 48% of Okinawa' });
});

test('a bad input leaves a message, and no result or chart', async () => {
  await openApp('/calculator');
  await type('calc-amount', '3万');
  await type('calc-years', '1年');
  shows({ 'calc-result': '¥30,912' });
  await type('calc-amount', '500%');
  shows({ 'calc-error': /digits only/ });
  expect(all(/^calc-(result|curve)$/)).toHaveLength(0);
});

test('My pace names what it left out, and can count it', async () => {
  await openApp('/calculator', { skips });
  await tap('calc-mode-pace');
  shows({
    'pace-monthly': '¥4,492',
    'pace-basis': /From 5 skips since Jan 7/,
    'pace-one-offs': /Left out: ¥38,000 Headphones/,
  });
  await tap('pace-one-offs');
  shows({ 'pace-monthly': '¥78,771' });
  await tap('pace-shopping');
  shows({ 'pace-missing': /Record on 2 more days. It can show in 8 days/ });
});

test.each([
  ['home-pace', []],
  ['category-projection', ['top-cafe']],
])('%s opens on the figure that it showed, whatever was typed before', async (link, path) => {
  await openApp('/calculator', { skips });
  await tap('calc-mode-pace', 'rate-7', 'years-50', 'pace-from-saved', 'tab-home');
  await settle();
  await tap(...path);
  shows({ [link]: /10 years: about ¥630,000/ });
  await tap(link);
  shows({ 'calc-result': '¥627,718' });
});

test('a typed rate does not outlive deleting all data', async () => {
  await openApp('/calculator', { skips });
  await tap(
    'rate-7',
    'tab-settings',
    'settings-backup',
    'erase-open',
    'erase-confirm',
    'back',
    'tab-calculator',
  );
  expect(one('calc-rate')).toHaveDisplayValue('3.0');
});

test.each([
  ['2027-01-31', /¥1,364 a day meets the deadline.*February 19, 2027.*19 days behind/s, ['¥1,364']],
  ['2027-04-30', /¥4,563 a month meets the deadline.*On track/s, ['¥4,563']],
  ['2027-01-19', /February 19, 2027/, []],
  [null, /February 19, 2027/, []],
])('a goal due %s says the same on its page and here', async (deadline, line, needed) => {
  const daily = ago([...Array(20).keys()], 500);
  await openApp('/goal/trip', { skips: daily, goals: [goalOf({ targetYen: 15_000, deadline })] });
  shows({ 'goal-outlook': line });
  await tap('goal-outlook');
  shows({ 'target-arrival': /February 19, 2027/ });
  expect(all('target-monthly').map(({ props }) => props.children)).toEqual(needed);
  expect(screen.queryAllByText(/has passed/)).toHaveLength(deadline === '2027-01-19' ? 1 : 0);
});

test('a typed target is reached a whole number of months from today', async () => {
  await openApp('/calculator', { skips });
  await tap('calc-mode-target', 'rate-0');
  await type('calc-target', '12000');
  await type('calc-monthly', '1000');
  shows({
    'target-monthly': '¥100',
    'target-arrival': /January 2028 \(12 months\)/,
    'target-skips': /Café skips a year, at ¥480/,
  });
});

test('a goal that takes no new records says what its date assumes, and a near deadline counts skips in all', async () => {
  await openApp('/goal/trip', {
    skips: COFFEES,
    goals: [goalOf({ targetYen: 1000, deadline: '2027-01-22' })],
  });
  shows({ 'goal-outlook': /if every skip goes to this goal/ });
  await tap('goal-outlook');
  shows({ 'target-skips': 'That is about 3 Café skips in all, at ¥480 each.' });
});

test('editing an item that is due promises no day in the past', async () => {
  const item = { id: 'a', amountYen: 900, categoryId: 'cafe', name: null, dueOn: '2027-01-18' };
  await openApp('/later?id=a', { heldItems: [item] });
  expect(screen.queryByText(/Jan 18/)).toBeNull();
  await type('later-amount', '800');
  await tap('later-save');
  shows({ toast: /It is waiting on Home/ });
});

test('a price just short of a goal is not called all of it', async () => {
  await openApp('/calculator', { goals: [goalOf({ name: 'Okinawa', targetYen: 10_000 })] });
  await type('calc-amount', '9960');
  shows({ 'calc-terms': 'That price is 99% of Okinawa' });
});

test('the keyboard is put away before the sheet opens under it', async () => {
  await openApp('/calculator');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('calc-record');
  expect(dismiss).toHaveBeenCalledTimes(1);
  shows({ 'record-amount': '¥500' });
});

test('in Japanese, what a goal needs is also read in 万', async () => {
  await openApp('/goal/trip', { language: 'ja', goals: [goalOf({ targetYen: 120_000 })] });
  await tap('goal-outlook');
  shows({ 'calc-reading': /12万円/ });
});
