import { historyFiltered, type HistoryFilter } from '@/lib/store/sessionSlice';

import { openTab } from './navigation';
import { useSend } from './useStore';

export function useOpenHistory() {
  const send = useSend();
  return (filter: Partial<HistoryFilter>) => {
    send(historyFiltered({ period: null, categoryId: null, ...filter }));
    openTab('/history');
  };
}
