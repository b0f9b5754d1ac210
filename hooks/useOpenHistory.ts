import { historyFiltered, type HistoryFilter } from '@/lib/store/sessionSlice';

import { openTab } from './navigation';
import { useAppDispatch } from './store';

export function useOpenHistory() {
  const dispatch = useAppDispatch();
  return (filter: Partial<HistoryFilter>) => {
    dispatch(historyFiltered({ period: null, categoryId: null, ...filter }));
    openTab('/history');
  };
}
