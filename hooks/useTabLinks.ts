import {
  calculatorOpened,
  historyOpened,
  type CalculatorLink,
  type HistoryFilter,
} from '@/lib/store/sessionSlice';

import { openTab } from './navigation';
import { useAppDispatch } from './store';

/** Links into the tabs. Each starts its tab afresh, so that it shows what the link showed. */
export function useTabLinks() {
  const dispatch = useAppDispatch();
  return {
    openHistory(filter: Partial<HistoryFilter>) {
      dispatch(historyOpened(filter));
      openTab('/history');
    },
    openCalculator(link: CalculatorLink) {
      dispatch(calculatorOpened(link));
      openTab('/calculator');
    },
  };
}
