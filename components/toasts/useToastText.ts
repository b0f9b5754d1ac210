import { useAppSelector } from '@/hooks/store';
import { deletedCategoryName, useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useDateText } from '@/hooks/useDateText';
import { monthOf } from '@/lib/domain/days';
import { goalTitle, progressOf } from '@/lib/domain/goals';
import { isDue } from '@/lib/domain/heldItems';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { tallyOn } from '@/lib/domain/totals';
import { badgeText } from '@/lib/i18n/badgeText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Toast } from '@/lib/store/notices';
import { selectGoal, selectLedger, selectMergeTargetId, selectToday } from '@/lib/store/selectors';

type ToastText = { title: string; detail?: string; badgeLine: string; reached?: string };

export function useToastText({ notice, badges, reachedGoalId }: Toast): ToastText {
  const { t } = useTranslation();
  const dates = useDateText();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const namedId =
    'skip' in notice ? notice.skip.categoryId : 'intoId' in notice ? notice.intoId : '';
  const category = useCategoryDisplay()(
    useAppSelector((state) => selectMergeTargetId(state, namedId)) ?? '',
  ).name;
  const goal = useAppSelector((state) =>
    selectGoal(state, 'skip' in notice ? notice.skip.goalId : null),
  );
  const reachedGoal = useAppSelector((state) => selectGoal(state, reachedGoalId));

  /** What the record did: brought its goal nearer or, with none, added to its month. */
  function effectOf({ occurredAt }: Skip) {
    if (goal?.status === 'active')
      return t('toast.toGoal', {
        amount: formatYen(progressOf(goal, ledger).leftYen),
        goal: goal.name,
      });
    const month = monthOf(occurredAt);
    const total = formatYen(tallyOn(ledger, month).yen);
    return month === monthOf(today)
      ? t('toast.thisMonth', { total })
      : t('toast.otherMonth', { total, month: dates.short(month) });
  }

  function describe(): Pick<ToastText, 'title' | 'detail'> {
    switch (notice.kind) {
      case 'recorded':
      case 'edited':
      case 'deleted':
        return {
          title: t(`toast.${notice.kind}`, { amount: formatYen(notice.skip.amountYen), category }),
          detail: effectOf(notice.skip),
        };
      case 'merged':
        return {
          title: t('toast.merged', { name: deletedCategoryName(notice.category, t) }),
          detail: notice.count ? t('toast.moved', { count: notice.count, category }) : undefined,
        };
      case 'moved':
        return { title: t('toast.moved', { count: notice.count, category }) };
      case 'imported':
      case 'repaired':
      case 'goalFilled':
        return { title: t(`toast.${notice.kind}`, { count: notice.count }) };
      case 'held':
        if (isDue(notice.dueOn, today)) return { title: t('toast.heldDue') };
        return { title: t('toast.held', { day: dates.short(notice.dueOn) }) };
      case 'error':
        return { title: t(`error.${notice.error}`) };
      default:
        return { title: t(`toast.${notice.kind}`) };
    }
  }

  const names = badges.map((key) => badgeText(t, key).title).join(t('common.listSeparator'));
  return {
    ...describe(),
    badgeLine: badges.length ? t('toast.newBadges', { count: badges.length, names }) : '',
    reached: reachedGoal && t('toast.goalReached', { goal: goalTitle(reachedGoal) }),
  };
}
