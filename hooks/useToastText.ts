import { monthOf } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { tallyOn } from '@/lib/domain/totals';
import { badgeText } from '@/lib/i18n/badgeText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Toast } from '@/lib/store/notices';
import { selectMergeTargetId, selectLedger, selectToday } from '@/lib/store/selectors';

import { useAppSelector } from './store';
import { categoryName, useCategoryDisplay } from './useCategoryDisplay';
import { useDateText } from './useDateText';

export function useToastText({ notice, badges }: Toast): {
  title: string;
  detail?: string;
  badgeLine: string;
} {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const dates = useDateText();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const namedId =
    'skip' in notice ? notice.skip.categoryId : 'merge' in notice ? notice.merge.intoId : '';
  const category = getCategoryDisplay(
    useAppSelector((state) => selectMergeTargetId(state, namedId)) ?? '',
  ).name;

  const names = badges.map((key) => badgeText(t, key).title).join(t('common.listSeparator'));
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
    case 'error':
      return { title: t(`error.${notice.error}`), badgeLine };
    default:
      return { title: t(`toast.${notice.kind}`), badgeLine };
  }
}
