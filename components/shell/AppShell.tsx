import { useState } from 'react';
import { Provider } from 'react-redux';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { DialogHost } from '@/components/ui/DialogHost';
import { useAppSelector } from '@/hooks/store';
import { deviceServices } from '@/lib/platform/services';
import { createAppStore } from '@/lib/store/store';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootStack } from './RootStack';

function Phase() {
  const phase = useAppSelector((state) => state.session.phase);
  if (phase === 'loading') return null;
  return (
    <AppProviders>
      <ErrorBoundary>
        {phase === 'ready' ? (
          <RootStack />
        ) : (
          <DialogHost>
            <RecoveryScreen reason={phase} />
          </DialogHost>
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}

export function AppShell() {
  const [{ store }] = useState(() => createAppStore(deviceServices()));
  return (
    <Provider store={store}>
      <Phase />
    </Provider>
  );
}
