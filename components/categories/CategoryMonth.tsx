import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { RangeTotal } from '@/components/skips/RangeTotal';
import { SkipListPage } from '@/components/skips/SkipListPage';
import { goBack } from '@/hooks/navigation';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { isRecordMonth, monthRange } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** One month of a category's records, with a way back to its page. */
export function CategoryMonth({ categoryId, month }: { categoryId: string; month: string }) {
  const { t } = useTranslation();
  const { name } = useCategoryDisplay()(categoryId);
  if (!name || !isRecordMonth(month)) return <NotFoundScreen />;
  const range = monthRange(month);

  return (
    <SkipListPage
      title={`${name} · ${formatDate(t, month, 'monthYear')}`}
      list="history"
      range={range}
      categoryId={categoryId}
      onBack={goBack}
      header={<RangeTotal range={range} categoryId={categoryId} />}
    />
  );
}
