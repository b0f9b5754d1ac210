import type { Instant } from './days';
import type { Goal, Ledger } from './model';
import { MAX_TARGET } from './money';
import type { NumberRule } from './parseNumber';
import { tallyOverall } from './totals';

export const TARGET_RULE: NumberRule = { min: 1, max: MAX_TARGET, decimals: 0 };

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
  if (goal.status === 'archived') return goal.isDefault ? { ...goal, isDefault: false } : goal;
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
  const all = goals.some(({ id }) => id === goal.id) ? goals : [...goals, goal];
  return all.map((other) => {
    if (other.id === goal.id) return goal;
    return goal.isDefault && other.isDefault ? { ...other, isDefault: false } : other;
  });
}

export const preselectedGoalId = (goals: Goal[]): string | null =>
  goals.find((goal) => goal.isDefault && goal.status === 'active')?.id ?? null;

export function topGoal(goals: Goal[]): Goal | undefined {
  const urgency = (goal: Goal) => `${goal.deadline ?? 'never'} ${goal.createdAt}`;
  return (
    goals.find((goal) => goal.isDefault) ??
    goals
      .filter((goal) => goal.status === 'active')
      .sort((a, b) => (urgency(a) < urgency(b) ? -1 : 1))[0]
  );
}
