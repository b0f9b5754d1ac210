import { screen } from 'expo-router/testing-library';

import { all, one, openApp, settle, shows, tap, type } from '@/test/phone';
import { goalOf, skipOn, TODAY, withOwnCategories } from '@/test/samples';

const toTrip = (yen, day = TODAY) => skipOn(day, yen, { goalId: 'trip' });

test('a goal’s page lists only its own records, and keeps its Record button', async () => {
  await openApp('/goal/trip', {
    goals: [goalOf(), goalOf({ id: 'desk' })],
    skips: [toTrip(100), skipOn(TODAY, 20), skipOn(TODAY, 3, { goalId: 'desk' })],
  });
  expect(all('goal-row')).toHaveLength(1);
  shows({ 'goal-row': /¥100/, 'goal-day-total': '¥100' });
  await tap('goal-record', 'pad-5', 'record-save');
  shows({ 'goal-day-total': '¥105' });
});

test('deleting a goal keeps its records, and Undo brings both back', async () => {
  await openApp('/goals', { goals: [goalOf()], skips: [toTrip(480)] });
  await tap('goal-card', 'goal-delete');
  expect(all('goal-card')).toHaveLength(0);
  await tap('tab-home');
  shows({ 'total-all': '¥480' });
  await tap('toast-undo');
  shows({ 'top-goal': /¥480 of ¥10,000/ });
});

test('a new goal can count the records that have none', async () => {
  await openApp('/goals', {
    goals: [goalOf({ status: 'archived' })],
    skips: [toTrip(1), skipOn(TODAY, 400), skipOn('2020-01-01', 80)],
  });
  await tap('goal-add');
  await type('goal-name', 'Desk');
  await type('goal-target', '1000');
  shows({ 'goal-take-unassigned': /2 records with no goal, ¥480/ });
  await tap('goal-take-unassigned', 'goal-save');
  shows({ 'goal-card-percent': '48%' });
});

test('an achieved default goal makes way on Home, and claims no new records', async () => {
  await openApp('/', {
    goals: [
      goalOf({ isDefault: true }),
      goalOf({ id: 'desk', name: 'Desk', deadline: '2027-01-19' }),
    ],
    skips: [toTrip(10_000)],
  });
  shows({ 'top-goal': /Desk.*The deadline, Jan 19, 2027, has passed/ });
  await tap('tab-goals');
  expect(screen.queryByText(/Default goal/)).toBeNull();
  screen.unmount();
  await openApp('/goal-form?id=trip', {
    goals: [goalOf({ isDefault: true })],
    skips: [toTrip(10_000)],
  });
  expect(screen.queryByText(/New records count/)).toBeNull();
});

test('the emoji field takes only an emoji, but a stored letter can stay', async () => {
  await openApp('/goal-form?id=trip', { goals: [goalOf({ emoji: 'A' })] });
  await type('goal-emoji', 'B');
  await tap('goal-save');
  shows({ 'goal-error': /one emoji/ });
  await type('goal-emoji', 'A');
  await tap('goal-save');
  await settle();
  shows({ 'top-goal': /A Trip to Kyoto/ });
});

test('a locked badge shows its progress, and an earned one its date', async () => {
  await openApp('/badges', { skips: Array.from({ length: 108 }, () => skipOn(TODAY, 1)) });
  shows({
    'badge-count-500': /108 \/ 500/,
    'badge-total-10000': /¥108 \/ ¥10,000/,
    'badge-count-50': /Earned Jan 20, 2027/,
  });
});

describe('the share card', () => {
  test.each(['10万貯金チャレンジ', '十万円貯金', '50,000 yen for Kyoto', '٥٠ trip'])(
    'with amounts hidden leaves off %s',
    async (name) => {
      await openApp('/share?goal=trip', { goals: [goalOf({ name })], skips: [toTrip(4800)] });
      expect(screen.getByText(`🚄 ${name}`)).toBeOnTheScreen();
      await tap('share-hide-amounts');
      shows({ 'share-card': /^\W*My goal48%¥••• of ¥•••Expense Saving Tracker$/ });
    },
  );

  test('does the same for a category, and for a badge in Japanese', async () => {
    const categories = withOwnCategories(1, () => '千円カット');
    await openApp('/record?amount=10000&category=own-0', { categories, language: 'ja' });
    await tap('record-save', 'toast-share');
    shows({ 'share-card': /1万円達成/ });
    await tap('share-hide-amounts');
    expect(one('share-card')).not.toHaveTextContent(/\d|万/);
    await tap('share-close', 'tab-history', 'history-row', 'record-share', 'share-hide-amounts');
    expect(one('share-card')).not.toHaveTextContent(/千円/);
  });

  test.each([
    [[], 0],
    [['2027-01-19'], 1],
  ])(
    'with earlier days %j shows %d streak, and the goal badge names its goal',
    async (days, streaks) => {
      await openApp('/share?badge=goals-1', {
        goals: [goalOf()],
        skips: [toTrip(10_000), ...days.map((day) => skipOn(day))],
      });
      shows({ 'share-card': /Trip to KyotoGoal reached!/ });
      expect(
        one('share-card').findAll(
          ({ type: kind, props }) => kind === 'Text' && /-day streak/.test(props.children),
        ),
      ).toHaveLength(streaks);
    },
  );
});

test('a new goal says when the records that it would take pass its target', async () => {
  await openApp('/goal-form', { skips: [skipOn(TODAY, 5000)] });
  await type('goal-target', '5000');
  expect(screen.queryByText(/past the target/)).toBeNull();
  await type('goal-target', '4999');
  expect(screen.getByText(/past the target/)).toBeOnTheScreen();
});
