import { useEffect, useRef, useState } from 'react';

import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ErrorCode } from '@/lib/store/notices';
import type { WriteThunk } from '@/lib/store/thunks/commit';
import { toastShown } from '@/lib/store/toastsSlice';

import { useAppDispatch } from './store';

/** For a change that is usually quick, where a spinner would only flash and hold up the result. */
export const SPINNER_DELAY_MS = 200;

/** Runs one change at a time for a form, and holds the reason when it fails. */
export function useSubmit({ busyAfterMs = 0 } = {}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);
  // State would arrive too late to stop the second of two quick taps.
  const running = useRef(false);
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  /** With `finish` the form is done once it succeeds, and takes no further submit. */
  async function submit(change: WriteThunk, finish?: () => void) {
    if (running.current) return;
    running.current = true;
    const slow = setTimeout(() => setBusy(true), busyAfterMs);
    const failed = await dispatch(change);
    clearTimeout(slow);
    if (!mounted.current) {
      // The form was closed while it waited, so a failure needs another place to show.
      if (failed) dispatch(toastShown({ notice: { kind: 'error', error: failed } }));
    } else if (finish && !failed) finish();
    else {
      running.current = false;
      setBusy(false);
      setError(failed);
    }
  }

  const message = error && t(`error.${error}`);
  return { busy, error, message, submit, clearError: () => setError(null) };
}
