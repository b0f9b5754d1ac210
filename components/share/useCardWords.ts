import { BADGE_LOOKS } from '@/components/badges/badgeLooks';
import type { IconName } from '@/components/ui/Icon';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useSelect } from '@/hooks/useStore';
import type { ColorKey } from '@/lib/domain/appearance';
import { badgeRule } from '@/lib/domain/badges';
import { monthOf } from '@/lib/domain/days';
import { goalTitle, progressOf } from '@/lib/domain/goals';
import { findSkip } from '@/lib/domain/ledger';
import { formatYen } from '@/lib/domain/money';
import { summariseAll, tallyOn } from '@/lib/domain/totals';
import { badgeWords } from '@/lib/i18n/badgeWords';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectBook } from '@/lib/store/selectors';

export type ShareParams = Partial<Record<'id' | 'month' | 'badge' | 'goal', string>>;

export type CardWords = {
  icon: IconName;
  colorKey: ColorKey;
  caption: string;
  headline: string;
  total: string;
  percent?: number;
};

/** What a card says of a record, an earned badge or a goal. A note is never part of it. */
export function useCardWords({
  id = '',
  month = '',
  badge,
  goal: goalId,
}: ShareParams): CardWords | null {
  const { t } = useWords();
  const lookOf = useCategoryLooks();
  const { ledger, categories, goals, badgeAwards } = useSelect(selectBook);

  const skip = findSkip(ledger, { id, month });
  if (skip) {
    const { name, icon } = lookOf(skip.categoryId);
    return {
      icon,
      colorKey: categories.find((each) => each.id === skip.categoryId)?.colorKey ?? 'slate',
      caption: t('share.skipped', { category: name }),
      headline: formatYen(skip.amountYen),
      total: t('toast.otherMonth', {
        month: formatDate(t, month, 'monthYear'),
        total: formatYen(tallyOn(ledger, monthOf(skip.occurredAt)).yen),
      }),
    };
  }

  const award = badgeAwards.find(({ badgeKey }) => badgeKey === badge);
  if (award) {
    return {
      ...BADGE_LOOKS[badgeRule(award.badgeKey).kind],
      caption: t('share.badge'),
      headline: badgeWords(t, award.badgeKey).title,
      total: t('share.allTime', { total: formatYen(summariseAll(ledger).yen) }),
    };
  }

  const goal = goals.find((each) => each.id === goalId);
  if (!goal) return null;
  const { savedYen, percent } = progressOf(goal, ledger);
  return {
    icon: 'flag-variant',
    colorKey: 'teal',
    caption: goalTitle(goal),
    headline: `${percent}%`,
    total: t('goals.savedOf', { saved: formatYen(savedYen), target: formatYen(goal.targetYen) }),
    percent,
  };
}
