import type { DiagnosticEvents } from '@/lib/platform/diagnostics';

import { selectSettings } from '../selectors';
import type { AppThunk } from '../types';

export const track =
  <Name extends keyof DiagnosticEvents>(
    name: Name,
    props: DiagnosticEvents[Name],
  ): AppThunk<void> =>
  (_, getState, { diagnostics }) => {
    const state = getState();
    // Until storage opens, the user's choice is not known.
    if (state.session.phase === 'ready' && selectSettings(state).diagnosticsEnabled)
      diagnostics.track(name, props);
  };
