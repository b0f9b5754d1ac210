import { BADGE_STYLES } from '@/components/badges/badgeStyles';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { ColorKey } from '@/lib/domain/appearance';
import { badgeRule } from '@/lib/domain/badges';
import { monthOf } from '@/lib/domain/days';
import { firstAchieved, goalTitle, progressOf } from '@/lib/domain/goals';
import { findSkip } from '@/lib/domain/ledger';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { hasNumeral } from '@/lib/domain/text';
import { summariseAll, tallyOn } from '@/lib/domain/totals';
import { badgeText } from '@/lib/i18n/badgeText';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData } from '@/lib/store/selectors';
import type { IconName } from '@/lib/theme/iconSet';

export type ShareParams = Partial<Record<'id' | 'month' | 'badge' | 'goal', string>>;

export type CardText = {
  icon: IconName;
  colorKey: ColorKey;
  caption: string;
  headline: string;
  total: string;
  percent?: number;
};

const HIDDEN_YEN = '¥•••';

/** What a card says of a record, an earned badge or a goal. A note is never part of it. */
export function useCardText(
  { id = '', month = '', badge, goal: goalId }: ShareParams,
  hidesAmounts: boolean,
): CardText | null {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const { ledger, categories, goals, badgeAwards } = useAppSelector(selectUserData);

  const yen = (amount: number) => (hidesAmounts ? HIDDEN_YEN : formatYen(amount));
  // An amount can be written in any number of ways, so any numeral keeps the user's text off.
  const mayShow = (text: string) => !hidesAmounts || !hasNumeral(text);

  function goalCard(goal: Goal): CardText {
    const { savedYen, percent } = progressOf(goal, ledger);
    const isReached = percent === 100;
    return {
      icon: isReached ? 'trophy' : 'flag-variant',
      colorKey: 'teal',
      caption: mayShow(goalTitle(goal)) ? goalTitle(goal) : t('share.myGoal'),
      headline: isReached ? t('share.goalReached') : `${percent}%`,
      total: t('goals.savedOf', { saved: yen(savedYen), target: yen(goal.targetYen) }),
      percent,
    };
  }

  const skip = findSkip(ledger, { id, month });
  if (skip) {
    const { name, icon } = getCategoryDisplay(skip.categoryId);
    const skipMonth = monthOf(skip.occurredAt);
    return {
      icon,
      colorKey: categories.find((each) => each.id === skip.categoryId)?.colorKey ?? 'slate',
      caption: mayShow(name) ? t('share.skipped', { category: name }) : t('share.skippedSomething'),
      headline: yen(skip.amountYen),
      total: t('share.monthTotal', {
        month: formatDate(t, skipMonth, 'monthYear'),
        total: yen(tallyOn(ledger, skipMonth).yen),
      }),
    };
  }

  const award = badgeAwards.find(({ badgeKey }) => badgeKey === badge);
  if (award) {
    const { kind } = badgeRule(award.badgeKey);
    const reached = kind === 'goals' ? firstAchieved(goals) : undefined;
    if (reached) return goalCard(reached);
    return {
      ...BADGE_STYLES[kind],
      caption: t('share.badge'),
      headline:
        kind === 'total' && hidesAmounts
          ? t('badges.totalTitle', { amount: HIDDEN_YEN })
          : badgeText(t, award.badgeKey).title,
      total: t('share.allTime', { total: yen(summariseAll(ledger).yen) }),
    };
  }

  const goal = goals.find((each) => each.id === goalId);
  return goal ? goalCard(goal) : null;
}
