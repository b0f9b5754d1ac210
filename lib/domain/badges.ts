import { dayOf, type Day, type Moment } from './days';
import { BADGE_KEYS, type BadgeAward, type BadgeKey, type UserData } from './model';
import { streakOn } from './streak';
import { summariseAll } from './totals';

export type BadgeKind = 'count' | 'streak' | 'total' | 'goals';

/** A key spells its own rule: `streak-7` is a best streak of 7. */
export function badgeRule(key: BadgeKey) {
  const [kind, threshold] = key.split('-');
  return { kind: kind as BadgeKind, threshold: Number(threshold) };
}

const MEASURES: Record<BadgeKind, (userData: UserData, today: Day) => number> = {
  count: ({ ledger }) => summariseAll(ledger).count,
  total: ({ ledger }) => summariseAll(ledger).yen,
  streak: ({ ledger }, today) => streakOn(ledger, today).best,
  goals: ({ goals }) => goals.filter((goal) => goal.achievedAt).length,
};

export function badgeProgress(key: BadgeKey, userData: UserData, today: Day) {
  const { kind, threshold } = badgeRule(key);
  const value = MEASURES[kind](userData, today);
  return { value, isReached: value >= threshold };
}

const hasBadge = ({ badgeAwards }: UserData, key: BadgeKey) =>
  badgeAwards.some(({ badgeKey }) => badgeKey === key);

export const newBadges = (before: UserData, after: UserData): BadgeKey[] =>
  BADGE_KEYS.filter((key) => hasBadge(after, key) && !hasBadge(before, key));

/** Adds what has been earned and removes nothing. Returns the same array when nothing is new. */
export function awardBadges(userData: UserData, now: Moment): BadgeAward[] {
  const earned = BADGE_KEYS.filter(
    (key) =>
      !hasBadge(userData, key) && badgeProgress(key, userData, dayOf(now.wallTime)).isReached,
  );
  if (earned.length === 0) return userData.badgeAwards;
  return [
    ...userData.badgeAwards,
    ...earned.map((badgeKey) => ({ badgeKey, earnedAt: now.instant })),
  ];
}
