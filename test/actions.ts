import * as fc from 'fast-check';

import { shiftDay } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import { selectHomeChips } from '@/lib/store/selectors';
import {
  addCategory,
  editCategory,
  mergeCategory,
  moveCategory,
  moveRecords,
} from '@/lib/store/thunks/categories';
import { moveChip, removeChip, saveChip } from '@/lib/store/thunks/chips';
import { removeGoal, saveGoal, setGoalArchived } from '@/lib/store/thunks/goals';
import { removeHeldItem, saveHeldItem } from '@/lib/store/thunks/heldItems';
import { deleteSkip, editSkip, repeatSkip } from '@/lib/store/thunks/skips';
import { undo } from '@/lib/store/thunks/undo';

import { FAMILY, TODAY } from './samples';

const pick = (list, index) => list[index % list.length];
const totalOf = ({ ledger }) =>
  Object.values(ledger)
    .flat()
    .reduce((sum, skip) => sum + skip.amountYen, 0);

/** Each gives the thunk to run, if there is something to run it on, and what it should add to the total. */
const ACTIONS = {
  record: ({ app, draft }) => [() => app.record(draft.amountYen, draft), draft.amountYen],
  edit: ({ skip, draft }) =>
    skip && [editSkip(refOf(skip), draft), draft.amountYen - skip.amountYen],
  delete: ({ skip }) => skip && [deleteSkip(refOf(skip)), -skip.amountYen],
  undo: ({ toast }) =>
    toast?.change && [
      undo(toast.id),
      totalOf(toast.change.before.userData) - totalOf(toast.change.after),
    ],
  add: ({ text }) => [addCategory({ name: text, iconKey: 'taxi', colorKey: 'green' })],
  rename: ({ category, text }) => [editCategory(category.id, { name: text })],
  hide: ({ category }) => [editCategory(category.id, { hidden: !category.hidden })],
  reorder: ({ category, b }) => [moveCategory(category.id, b % 9)],
  merge: ({ category, other }) => [mergeCategory(category.id, other.id)],
  move: ({ app, skip, other, text, b }) => {
    const ids = app
      .skips()
      .filter((each, index) => each.categoryId === skip?.categoryId && (index + b) % 3);
    const target = b % 4 ? other.id : { name: text, iconKey: 'taxi', colorKey: 'green' };
    return skip && [moveRecords(skip.categoryId, new Set(ids.map(({ id }) => id)), target)];
  },
  goal: ({ goal, text, yen, a, b }) => [
    saveGoal(
      { name: text, emoji: '🎯', targetYen: yen, deadline: null, isDefault: b % 2 === 0 },
      a % 2 ? { id: goal?.id } : { takesUnassigned: b % 3 === 0 },
    ),
  ],
  archive: ({ goal, b }) => goal && [setGoalArchived(goal.id, b % 2 === 0)],
  dropGoal: ({ goal }) => goal && [removeGoal(goal.id)],
  editChip: ({ chip, draft }) => chip && [saveChip(chip, draft)],
  moveChip: ({ chip, b }) => chip && [moveChip(chip, b % 4)],
  removeChip: ({ chip }) => chip && [removeChip(chip)],
  hold: ({ other, yen, text, held, b }) => [
    saveHeldItem(
      { amountYen: yen, categoryId: other.id, name: text, dueOn: TODAY },
      b % 3 ? undefined : held?.id,
    ),
  ],
  skipHeld: ({ held }) =>
    held && [repeatSkip({ ...held, note: held.name }, held.id), held.amountYen],
  buyHeld: ({ held }) => held && [removeHeldItem(held.id, 'heldBought')],
};

const text = fc.oneof(
  fc.constantFrom(
    '',
    ' padded ',
    'Taxi',
    'ＴＡＸＩ',
    'カフェ',
    FAMILY,
    '"\\',
    '{{amount}} $t(common.save)',
    '__proto__',
    '\ud83d',
  ),
  fc.string({ unit: 'grapheme', maxLength: 22 }),
);

/** Anything a user can do, allowed or not. Numbers pick among what exists at the time. */
export const actionLists = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(ACTIONS), 'record', 'record', 'undo', 'undo', 'merge'),
    a: fc.nat(999),
    b: fc.nat(999),
    yen: fc.integer({ min: 1, max: 20_000 }),
    text,
  }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

/** Resolves to the change that the action should have made to the all-time total. */
export async function perform(app, action) {
  const { a, b, yen } = action;
  const { categories, goals, heldItems } = app.userData();
  const other = pick(categories, b);
  const [thunk, gain = 0] =
    ACTIONS[action.kind]({
      ...action,
      app,
      other,
      category: pick(categories, a),
      goal: pick(goals, a),
      held: pick(heldItems, a),
      skip: pick(app.skips(), a),
      toast: pick(app.toasts(), a),
      chip: pick(Object.values(app.select(selectHomeChips)).flat(), a),
      draft: {
        amountYen: yen,
        categoryId: other.id,
        goalId: pick(goals, b)?.id ?? null,
        note: action.text,
        day: shiftDay(TODAY, -(b % 70)),
        pinned: a % 2 === 0,
      },
    }) ?? [];
  return !thunk || (await app.dispatch(thunk)) ? 0 : gain;
}

/** The rules that hold in every state, checked the slow way from the records themselves. */
export function expectSound(app) {
  const { categories, goals, settings, favorites, heldItems } = app.userData();
  const skips = app.skips();
  const categoryIds = categories.map(({ id }) => id);

  expect(new Set(skips.map(({ id }) => id)).size).toBe(skips.length);
  expect(
    [...skips, ...favorites, ...heldItems].filter(
      ({ categoryId }) => !categoryIds.includes(categoryId),
    ),
  ).toEqual([]);
  expect(skips.filter(({ goalId }) => goalId && !goals.some(({ id }) => id === goalId))).toEqual(
    [],
  );
  expect(categoryIds).toContain(settings.lastCategoryId);
  expect(categories.some(({ hidden }) => !hidden)).toBe(true);
  expect(categories.map(({ sortOrder }) => sortOrder)).toEqual(categories.map((_, index) => index));
  expect(favorites.length).toBeLessThanOrEqual(8);
  expect(new Set(favorites.map(({ id: _, ...rest }) => JSON.stringify(rest))).size).toBe(
    favorites.length,
  );
  expect(goals.filter(({ isDefault }) => isDefault).length).toBeLessThanOrEqual(1);
  for (const goal of goals.filter(({ status }) => status !== 'archived')) {
    const saved = skips.reduce(
      (sum, skip) => sum + (skip.goalId === goal.id ? skip.amountYen : 0),
      0,
    );
    expect(goal.status).toBe(saved >= goal.targetYen ? 'achieved' : 'active');
  }
}
