import { useEffect } from 'react';
import { AppState } from 'react-native';

import { requestPersistentStorage } from '@/lib/platform/storageLock';
import { watchUncaughtErrors } from '@/lib/platform/uncaughtErrors';
import { selectRecordCount } from '@/lib/store/selectors';
import { onDayChanged } from '@/lib/store/thunks/dayChange';
import { refreshToday } from '@/lib/store/thunks/lifecycle';
import { checkEntitlement, watchPurchases } from '@/lib/store/thunks/pro';
import { track } from '@/lib/store/thunks/track';

import { useAppDispatch, useAppSelector } from './store';

// The wait is by the wall clock, which daylight saving or travel can move, so it is re-read often.
const LONGEST_WAIT_MS = 60_000;
// Leaves the first moments after launch to the user.
const LAUNCH_CHECK_DELAY_MS = 1000;

/** Keeps today and Pro current: at launch, at midnight and on each return to the foreground. */
export function useLifecycle() {
  const dispatch = useAppDispatch();

  // Some browsers put a question to the user, so this waits until there is something to keep.
  const hasRecords = useAppSelector((state) => selectRecordCount(state) > 0);
  useEffect(() => (hasRecords ? requestPersistentStorage() : undefined), [hasRecords]);

  useEffect(() => {
    let dayTimer: ReturnType<typeof setTimeout>;

    function watchDay() {
      clearTimeout(dayTimer);
      dayTimer = setTimeout(watchDay, Math.min(dispatch(refreshToday()), LONGEST_WAIT_MS));
      void dispatch(onDayChanged());
    }

    watchDay();
    let stopWatchingPurchases: (() => void) | undefined;
    const launchCheck = setTimeout(() => {
      stopWatchingPurchases = dispatch(watchPurchases());
      void dispatch(checkEntitlement());
    }, LAUNCH_CHECK_DELAY_MS);
    const resumes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watchDay();
      void dispatch(checkEntitlement());
    });
    const stopWatchingErrors = watchUncaughtErrors(() =>
      dispatch(track('crash', { during: 'task' })),
    );

    return () => {
      clearTimeout(dayTimer);
      clearTimeout(launchCheck);
      stopWatchingPurchases?.();
      resumes.remove();
      stopWatchingErrors();
    };
  }, [dispatch]);
}
