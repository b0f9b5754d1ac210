import { useDeferredValue } from 'react';

import { ALL_DAYS, type DayRange } from '@/lib/domain/days';
import { listSkips } from '@/lib/domain/listing';
import type { Scope } from '@/lib/domain/totals';
import { selectLedger, selectListedFrom } from '@/lib/store/selectors';

import { useSelect } from './useStore';

/** The ledger for lists and charts, which may draw a moment after the totals do. */
export const useUnhurriedLedger = () => useDeferredValue(useSelect(selectLedger));

export function useSkipList(
  limit: number,
  { categoryId, goalId }: Scope,
  range: DayRange = ALL_DAYS,
) {
  const ledger = useUnhurriedLedger();
  const from = useSelect(selectListedFrom);
  return listSkips(ledger, { range, from, limit, categoryId, goalId });
}
