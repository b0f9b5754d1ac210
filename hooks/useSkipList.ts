import { ALL_DAYS, type DayRange } from '@/lib/domain/days';
import { listSkips } from '@/lib/domain/listing';
import type { Ledger } from '@/lib/domain/model';
import type { SkipFilter } from '@/lib/domain/totals';
import { selectHistoryStart } from '@/lib/store/selectors';

import { useAppSelector } from './store';

export function useSkipList(
  ledger: Ledger,
  limit: number,
  { categoryId, goalId }: SkipFilter,
  range: DayRange = ALL_DAYS,
) {
  const from = useAppSelector(selectHistoryStart);
  return listSkips(ledger, { range, from, limit, categoryId, goalId });
}
