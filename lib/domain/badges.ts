import { dayOf, type Moment } from './days';
import { BADGE_KEYS, type BadgeAward, type BadgeKey, type UserData } from './model';
import { streakOn } from './streak';
import { summariseAll } from './totals';

export type BadgeKind = 'count' | 'streak' | 'total' | 'goals';

/** A key spells its own rule: `streak-7` is a best streak of 7. */
export function badgeRule(key: BadgeKey) {
  const [kind, threshold] = key.split('-');
  return { kind: kind as BadgeKind, threshold: Number(threshold) };
}

/** Adds what has been earned and removes nothing. Returns the same array when nothing is new. */
export function awardBadges({ ledger, goals, badgeAwards }: UserData, now: Moment): BadgeAward[] {
  const { count, yen } = summariseAll(ledger);
  const reached: Record<BadgeKind, number> = {
    count,
    total: yen,
    streak: streakOn(ledger, dayOf(now.wallTime)).best,
    goals: goals.filter((goal) => goal.achievedAt).length,
  };
  const earned = BADGE_KEYS.filter((key) => {
    const { kind, threshold } = badgeRule(key);
    return reached[kind] >= threshold && !badgeAwards.some((award) => award.badgeKey === key);
  });
  if (earned.length === 0) return badgeAwards;
  return [...badgeAwards, ...earned.map((badgeKey) => ({ badgeKey, earnedAt: now.instant }))];
}
