import type { DiagnosticEvents } from '@/lib/platform/diagnostics';

import { selectSettings } from '../selectors';
import type { Thunk } from '../types';

export const track =
  <Name extends keyof DiagnosticEvents>(name: Name, props: DiagnosticEvents[Name]): Thunk<void> =>
  (_, getState, { diagnostics }) => {
    const state = getState();
    // Until storage opens, the user's choice is not known.
    if (state.session.phase === 'ready' && selectSettings(state).diagnosticsEnabled)
      diagnostics.track(name, props);
  };
