import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchUncaughtErrors } from '@/lib/platform/uncaughtErrors';
import { readClock } from '@/lib/store/thunks/lifecycle';
import { greetDay } from '@/lib/store/thunks/newDay';
import { checkEntitlement } from '@/lib/store/thunks/pro';
import { track } from '@/lib/store/thunks/track';

import { useSend } from './useStore';

// The wait is by the wall clock, which daylight saving or travel can move, so it is re-read often.
const LONGEST_WAIT_MS = 60_000;
// Leaves the first moments after launch to the user.
const LAUNCH_CHECK_DELAY_MS = 1000;

/** Keeps today and Pro current: at launch, at midnight and on each return to the foreground. */
export function useLifecycle() {
  const send = useSend();

  useEffect(() => {
    let dayTimer: ReturnType<typeof setTimeout>;

    function watchDay() {
      clearTimeout(dayTimer);
      dayTimer = setTimeout(watchDay, Math.min(send(readClock()), LONGEST_WAIT_MS));
      void send(greetDay());
    }

    watchDay();
    const launchCheck = setTimeout(() => send(checkEntitlement()), LAUNCH_CHECK_DELAY_MS);
    const resumes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watchDay();
      void send(checkEntitlement());
    });
    const stopWatchingErrors = watchUncaughtErrors(() => send(track('crash', { during: 'task' })));

    return () => {
      clearTimeout(dayTimer);
      clearTimeout(launchCheck);
      resumes.remove();
      stopWatchingErrors();
    };
  }, [send]);
}
