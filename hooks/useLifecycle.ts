import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchUncaughtErrors } from '@/lib/platform/uncaughtErrors';
import { onDayChanged } from '@/lib/store/thunks/dayChange';
import { refreshToday } from '@/lib/store/thunks/lifecycle';
import { checkEntitlement } from '@/lib/store/thunks/pro';
import { track } from '@/lib/store/thunks/track';

import { useAppDispatch } from './store';

// The wait is by the wall clock, which daylight saving or travel can move, so it is re-read often.
const LONGEST_WAIT_MS = 60_000;
// Leaves the first moments after launch to the user.
const LAUNCH_CHECK_DELAY_MS = 1000;

/** Keeps today and Pro current: at launch, at midnight and on each return to the foreground. */
export function useLifecycle() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let dayTimer: ReturnType<typeof setTimeout>;

    function watchDay() {
      clearTimeout(dayTimer);
      dayTimer = setTimeout(watchDay, Math.min(dispatch(refreshToday()), LONGEST_WAIT_MS));
      void dispatch(onDayChanged());
    }

    watchDay();
    const launchCheck = setTimeout(() => dispatch(checkEntitlement()), LAUNCH_CHECK_DELAY_MS);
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
      resumes.remove();
      stopWatchingErrors();
    };
  }, [dispatch]);
}
