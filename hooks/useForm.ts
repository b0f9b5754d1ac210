import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { WriteThunk } from '@/lib/store/thunks/commit';

import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

/** A form's draft. Leaving asks first if any field differs from how it opened. */
export function useForm<Draft extends object>(getInitial: () => Draft) {
  const [initial] = useState(getInitial);
  const [draft, setDraft] = useState(initial);
  const submission = useSubmit();
  const guard = useDiscardGuard(!shallowEqual(draft, initial));

  function change(changes: Partial<Draft>) {
    setDraft((old) => ({ ...old, ...changes }));
    submission.clearError();
  }

  return {
    ...submission,
    initial,
    draft,
    change,
    guard,
    /** Makes the change, and leaves the form once it is stored. */
    submit: (thunk: WriteThunk) => submission.submit(thunk, guard.leave),
  };
}
