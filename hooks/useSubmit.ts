import { useEffect, useRef, useState } from 'react';

import { useWords } from '@/lib/i18n/useWords';
import type { Problem } from '@/lib/store/notices';
import { toastShown } from '@/lib/store/sessionSlice';
import type { Change } from '@/lib/store/thunks/commit';

import { useSend } from './useStore';

/** Runs one change at a time for a form, and holds the reason when it fails. */
export function useSubmit() {
  const { t } = useWords();
  const send = useSend();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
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
  async function submit(change: Change, finish?: () => void) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    const failed = await send(change);
    if (!mounted.current) {
      // The form was closed while it waited, so a failure needs another place to show.
      if (failed) send(toastShown({ notice: { kind: 'problem', problem: failed } }));
    } else if (finish && !failed) finish();
    else {
      running.current = false;
      setBusy(false);
      setProblem(failed);
    }
  }

  const message = problem && t(`problem.${problem}`);
  return { busy, problem, message, submit, clearProblem: () => setProblem(null) };
}
