import { BADGE_STYLES } from '@/components/badges/badgeStyles';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { ColorKey } from '@/lib/domain/appearance';
import { badgeRule } from '@/lib/domain/badges';
import { monthOf } from '@/lib/domain/days';
import { goalTitle, progressOf } from '@/lib/domain/goals';
import { findSkip } from '@/lib/domain/ledger';
import { formatYen } from '@/lib/domain/money';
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

/** What a card says of a record, an earned badge or a goal. A note is never part of it. */
export function useCardText({
  id = '',
  month = '',
  badge,
  goal: goalId,
}: ShareParams): CardText | null {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const { ledger, categories, goals, badgeAwards } = useAppSelector(selectUserData);

  const skip = findSkip(ledger, { id, month });
  if (skip) {
    const { name, icon } = getCategoryDisplay(skip.categoryId);
    return {
      icon,
      colorKey: categories.find((each) => each.id === skip.categoryId)?.colorKey ?? 'slate',
      caption: t('share.skipped', { category: name }),
      headline: formatYen(skip.amountYen),
      total: t('toast.otherMonth', {
        month: formatDate(t, monthOf(skip.occurredAt), 'monthYear'),
        total: formatYen(tallyOn(ledger, monthOf(skip.occurredAt)).yen),
      }),
    };
  }

  const award = badgeAwards.find(({ badgeKey }) => badgeKey === badge);
  if (award) {
    return {
      ...BADGE_STYLES[badgeRule(award.badgeKey).kind],
      caption: t('share.badge'),
      headline: badgeText(t, award.badgeKey).title,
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
