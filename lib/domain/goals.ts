import type { Instant } from './days';
import { upsert } from './lists';
import type { Goal, Ledger } from './model';
import { MAX_TARGET } from './money';
import type { NumberRule } from './parseNumber';
import { tallyOverall } from './totals';

export const TARGET_RULE: NumberRule = { unit: 'yen', min: 1, max: MAX_TARGET, decimals: 0 };

export const DEFAULT_GOAL_EMOJI = '🎯';

export type GoalFields = Pick<Goal, 'name' | 'emoji' | 'targetYen' | 'deadline' | 'isDefault'>;

export const goalTitle = ({ emoji, name }: Goal): string => `${emoji} ${name}`;

export function progressOf(goal: Goal, ledger: Ledger) {
  const savedYen = tallyOverall(ledger, { goalId: goal.id }).yen;
  return {
    savedYen,
    leftYen: Math.max(goal.targetYen - savedYen, 0),
    // Floored, so 100% is never shown a yen early.
    percent: Math.min(Math.floor((savedYen * 100) / goal.targetYen), 100),
  };
}

function updateGoalStatus(goal: Goal, ledger: Ledger, now: Instant): Goal {
  if (goal.status === 'archived') return goal;
  const reached = progressOf(goal, ledger).leftYen === 0;
  const status = reached ? 'achieved' : 'active';
  const achievedAt = reached ? (goal.achievedAt ?? now) : null;
  return status === goal.status && achievedAt === goal.achievedAt
    ? goal
    : { ...goal, status, achievedAt };
}

/** Brings each status in line with the records. Returns the same array when none changes. */
export function updateGoalStatuses(goals: Goal[], ledger: Ledger, now: Instant): Goal[] {
  const reviewed = goals.map((goal) => updateGoalStatus(goal, ledger, now));
  return reviewed.every((goal, index) => goal === goals[index]) ? goals : reviewed;
}

/** Adds or replaces a goal. A new default takes over from the old one. */
export function upsertGoal(goals: Goal[], goal: Goal): Goal[] {
  return upsert(goals, goal).map((other) =>
    other !== goal && goal.isDefault && other.isDefault ? { ...other, isDefault: false } : other,
  );
}

/** A goal keeps its default mark while achieved or archived, to have it again once it is active. */
export const takesNewRecords = (goal: Goal): boolean => goal.isDefault && goal.status === 'active';

/** The goals that a record can be counted toward. `keptId` is the one that it already has. */
export const selectableGoals = (goals: Goal[], keptId?: string | null): Goal[] =>
  goals.filter(({ id, status }) => status !== 'archived' || id === keptId);

export const newlyAchieved = (before: Goal[], after: Goal[]): Goal | undefined =>
  after.find(
    ({ id, status }) =>
      status === 'achieved' &&
      (before.find((old) => old.id === id)?.status ?? 'active') === 'active',
  );

export const preselectedGoalId = (goals: Goal[]): string | null =>
  goals.find(takesNewRecords)?.id ?? null;

export function topGoal(goals: Goal[]): Goal | undefined {
  const urgency = (goal: Goal) => `${goal.deadline ?? 'never'} ${goal.createdAt}`;
  return (
    goals.find(takesNewRecords) ??
    goals
      .filter((goal) => goal.status === 'active')
      .sort((a, b) => (urgency(a) < urgency(b) ? -1 : 1))[0]
  );
}

export const firstAchieved = (goals: Goal[]): Goal | undefined =>
  goals
    .filter((goal) => goal.achievedAt)
    .sort((a, b) => (`${a.achievedAt}` < `${b.achievedAt}` ? -1 : 1))[0];
