import { useDeferredValue } from 'react';

import { ALL_DAYS, type DayRange } from '@/lib/domain/days';
import { listSkips } from '@/lib/domain/listing';
import type { SkipFilter } from '@/lib/domain/totals';
import { selectLedger, selectHistoryStart } from '@/lib/store/selectors';

import { useAppSelector } from './store';

/** The ledger for lists and charts, which may draw a moment after the totals do. */
export const useDeferredLedger = () => useDeferredValue(useAppSelector(selectLedger));

export function useSkipList(
  limit: number,
  { categoryId, goalId }: SkipFilter,
  range: DayRange = ALL_DAYS,
) {
  const ledger = useDeferredLedger();
  const from = useAppSelector(selectHistoryStart);
  return listSkips(ledger, { range, from, limit, categoryId, goalId });
}
