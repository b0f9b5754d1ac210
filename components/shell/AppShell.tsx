import { useState } from 'react';
import { Provider } from 'react-redux';

import { useSelect } from '@/hooks/useStore';
import { deviceServices } from '@/lib/platform/services';
import { startStore } from '@/lib/store/store';

import { Appearance } from './Appearance';
import { CrashBoundary } from './CrashBoundary';
import { RecoveryScreen } from './RecoveryScreen';
import { Screens } from './Screens';

function Phase() {
  const phase = useSelect((state) => state.session.phase);
  if (phase === 'loading') return null;
  return (
    <Appearance>
      <CrashBoundary>
        {phase === 'ready' ? <Screens /> : <RecoveryScreen reason={phase} />}
      </CrashBoundary>
    </Appearance>
  );
}

export function AppShell() {
  const [{ store }] = useState(() => startStore(deviceServices()));
  return (
    <Provider store={store}>
      <Phase />
    </Provider>
  );
}
