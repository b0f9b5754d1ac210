import { badgeProgress, newBadges } from './badges';
import { dayOf, type Moment } from './days';
import { updateGoalStatuses } from './goals';
import { habitKey } from './habits';
import { findSkip, insertSkip, refOf, removeSkip } from './ledger';
import type { Ledger, Skip, UserData } from './model';
import { relinkCategories } from './userData';

/** Sets back each field that a change set, unless it has been set again since. */
function revertFields<Item extends object>(current: Item, before: Item, after: Item): Item {
  const reverted = { ...current };
  for (const key of Object.keys(before) as (keyof Item)[])
    if (current[key] === after[key]) reverted[key] = before[key];
  return reverted;
}

function revertList<Item extends object>(
  current: Item[],
  before: Item[],
  after: Item[],
  keyOf: (item: Item) => string,
): Item[] {
  if (before === after) return current;
  const find = (list: Item[], item: Item) => list.find((other) => keyOf(other) === keyOf(item));
  const reverted = current.flatMap((item) => {
    const [old, changed] = [find(before, item), find(after, item)];
    if (!changed) return [item];
    return old ? [revertFields(item, old, changed)] : [];
  });
  before.forEach((item, index) => {
    if (!find(after, item) && !find(reverted, item)) reverted.splice(index, 0, item);
  });
  return reverted;
}

const skipsOnlyIn = (ledger: Ledger, other: Ledger): Skip[] =>
  Object.entries(ledger).flatMap(([month, skips]) => {
    if (skips === other[month]) return [];
    const shared = new Set(other[month]);
    return skips.filter((skip) => !shared.has(skip));
  });

type Options = { now: Moment; resolveCategoryId: (id: string) => string };

/**
 * The data as if the change from `before` to `after` had never happened, keeping what came since.
 * The badges that it earned go too, unless what is left earns them.
 */
export function revertChange(
  current: UserData,
  before: UserData,
  after: UserData,
  { now, resolveCategoryId }: Options,
): UserData {
  if (current === after) return before;

  const byId = ({ id }: { id: string }) => id;
  const goals = revertList(current.goals, before.goals, after.goals, byId);
  const changed = skipsOnlyIn(after.ledger, before.ledger);
  const without = changed.map(refOf).reduce(removeSkip, current.ledger);
  const ledger = skipsOnlyIn(before.ledger, after.ledger)
    .map((old) => {
      const edited = changed.find(({ id }) => id === old.id);
      const latest = edited && findSkip(current.ledger, refOf(edited));
      return edited && latest ? revertFields(latest, old, edited) : old;
    })
    .map((skip) => ({
      ...skip,
      categoryId: resolveCategoryId(skip.categoryId),
      goalId: goals.find(({ id }) => id === skip.goalId)?.id ?? null,
    }))
    .reduce(insertSkip, without);

  const reverted = relinkCategories(
    {
      ...current,
      ledger,
      goals: updateGoalStatuses(goals, ledger, now.instant),
      favorites: revertList(current.favorites, before.favorites, after.favorites, byId),
      dismissedHabits: revertList(
        current.dismissedHabits,
        before.dismissedHabits,
        after.dismissedHabits,
        habitKey,
      ),
      heldItems: revertList(current.heldItems, before.heldItems, after.heldItems, byId),
      settings: revertFields(current.settings, before.settings, after.settings),
    },
    resolveCategoryId,
  );

  const earned = newBadges(before, after);
  const badgeAwards = current.badgeAwards.filter(
    ({ badgeKey }) =>
      !earned.includes(badgeKey) ||
      badgeProgress(badgeKey, reverted, dayOf(now.wallTime)).isReached,
  );
  return { ...reverted, badgeAwards };
}
