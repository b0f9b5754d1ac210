import { monthOf } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { tallyOn } from '@/lib/domain/totals';
import { badgeWords } from '@/lib/i18n/badgeWords';
import { useWords } from '@/lib/i18n/useWords';
import type { Toast } from '@/lib/store/notices';
import { selectHeirId, selectLedger, selectToday } from '@/lib/store/selectors';

import { categoryName, useCategoryLooks } from './useCategoryLooks';
import { useDateWords } from './useDateWords';
import { useSelect } from './useStore';

export function useToastWords({ notice, badges }: Toast): {
  title: string;
  detail?: string;
  badgeLine: string;
} {
  const { t } = useWords();
  const lookOf = useCategoryLooks();
  const dates = useDateWords();
  const ledger = useSelect(selectLedger);
  const today = useSelect(selectToday);
  const namedId =
    'skip' in notice ? notice.skip.categoryId : 'merge' in notice ? notice.merge.intoId : '';
  const category = lookOf(useSelect((state) => selectHeirId(state, namedId)) ?? '').name;

  const names = badges.map((key) => badgeWords(t, key).title).join(t('common.listSeparator'));
  const badgeLine = badges.length ? t('toast.newBadges', { count: badges.length, names }) : '';

  if ('skip' in notice) {
    const month = monthOf(notice.skip.occurredAt);
    const total = formatYen(tallyOn(ledger, month).yen);
    return {
      title: t(`toast.${notice.kind}`, { amount: formatYen(notice.skip.amountYen), category }),
      detail:
        month === monthOf(today)
          ? t('toast.thisMonth', { total })
          : t('toast.otherMonth', { total, month: dates.short(month) }),
      badgeLine,
    };
  }
  switch (notice.kind) {
    case 'merged': {
      const count = notice.merge.movedIds.length;
      const detail = count ? t('toast.moved', { count, category }) : undefined;
      return {
        title: t('toast.merged', { name: categoryName(notice.merge.category, t) }),
        detail,
        badgeLine,
      };
    }
    case 'imported':
      return { title: t('toast.imported', { count: notice.count }), badgeLine };
    case 'problem':
      return { title: t(`problem.${notice.problem}`), badgeLine };
    default:
      return { title: t(`toast.${notice.kind}`), badgeLine };
  }
}
