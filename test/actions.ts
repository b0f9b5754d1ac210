import * as fc from 'fast-check';

import { shiftDay } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import {
  addCategory,
  editCategory,
  mergeCategory,
  moveCategory,
} from '@/lib/store/thunks/categories';
import { saveGoal, setGoalArchived } from '@/lib/store/thunks/goals';
import { deleteSkip, editSkip } from '@/lib/store/thunks/skips';
import { undo } from '@/lib/store/thunks/undo';

import { FAMILY, TODAY } from './samples';

const KINDS = [
  'record',
  'record',
  'edit',
  'delete',
  'undo',
  'undo',
  'add',
  'rename',
  'hide',
  'move',
  'merge',
  'merge',
  'goal',
  'archive',
];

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
    kind: fc.constantFrom(...KINDS),
    a: fc.nat(999),
    b: fc.nat(999),
    yen: fc.integer({ min: 1, max: 20_000 }),
    text,
  }),
  { minLength: 10, maxLength: 50 },
);

/** Resolves to the change that the action should have made to the all-time total. */
export async function perform(app, { kind, a, b, yen, text: words }) {
  const pick = (list, index) => list[index % list.length];
  const { categories, goals } = app.userData();
  const [category, other] = [pick(categories, a), pick(categories, b)];
  const skip = pick(app.skips(), a);
  const toast = pick(app.toasts(), a);
  const draft = {
    amountYen: yen,
    categoryId: other.id,
    goalId: pick(goals, b)?.id ?? null,
    note: words,
    day: shiftDay(TODAY, -(b % 70)),
  };
  const worth = async (change, gain = 0) => ((await change) ? 0 : gain);

  switch (kind) {
    case 'record':
      return worth(app.record(yen, draft), yen);
    case 'edit':
      return skip ? worth(app.dispatch(editSkip(refOf(skip), draft)), yen - skip.amountYen) : 0;
    case 'delete':
      return skip ? worth(app.dispatch(deleteSkip(refOf(skip))), -skip.amountYen) : 0;
    case 'undo': {
      if (!toast) return 0;
      const { kind: was, skip: subject, previous } = toast.notice;
      const amount = subject?.amountYen;
      return worth(
        app.dispatch(undo(toast.id)),
        { recorded: -amount, deleted: amount, edited: previous?.amountYen - amount }[was],
      );
    }
    case 'add':
      return worth(app.dispatch(addCategory({ name: words, iconKey: 'taxi', colorKey: 'green' })));
    case 'rename':
      return worth(app.dispatch(editCategory(category.id, { name: words })));
    case 'hide':
      return worth(app.dispatch(editCategory(category.id, { hidden: !category.hidden })));
    case 'move':
      return worth(app.dispatch(moveCategory(category.id, b % 9)));
    case 'merge':
      return worth(app.dispatch(mergeCategory(category.id, other.id)));
    case 'goal':
      return worth(
        app.dispatch(
          saveGoal(
            { name: words, emoji: '🎯', targetYen: yen, deadline: null, isDefault: b % 2 === 0 },
            a % 2 ? pick(goals, a)?.id : undefined,
          ),
        ),
      );
    case 'archive':
      return goals.length
        ? worth(app.dispatch(setGoalArchived(pick(goals, a).id, b % 2 === 0)))
        : 0;
  }
}

/** The rules that hold in every state, checked the slow way from the records themselves. */
export function expectSound(app) {
  const { categories, goals, settings } = app.userData();
  const skips = app.skips();
  const categoryIds = categories.map(({ id }) => id);
  expect(new Set(skips.map(({ id }) => id)).size).toBe(skips.length);
  expect(skips.filter(({ categoryId }) => !categoryIds.includes(categoryId))).toEqual([]);
  expect(skips.filter(({ goalId }) => goalId && !goals.some(({ id }) => id === goalId))).toEqual(
    [],
  );
  expect(categoryIds).toContain(settings.lastCategoryId);
  expect(categories.some(({ hidden }) => !hidden)).toBe(true);
  expect(categories.map(({ sortOrder }) => sortOrder)).toEqual(categories.map((_, index) => index));
  expect(goals.filter(({ isDefault }) => isDefault).length).toBeLessThanOrEqual(1);
  for (const goal of goals.filter(({ status }) => status !== 'archived')) {
    const persisted = skips.reduce(
      (sum, skip) => sum + (skip.goalId === goal.id ? skip.amountYen : 0),
      0,
    );
    expect(goal.status).toBe(persisted >= goal.targetYen ? 'achieved' : 'active');
  }
}
