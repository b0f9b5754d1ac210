import { Component, useEffect, type ReactNode } from 'react';

import { ExportButton } from '@/components/settings/ExportButton';
import { Invitation } from '@/components/ui/Invitation';
import { Page } from '@/components/ui/Page';
import { useSend } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
import { exportRescue } from '@/lib/store/thunks/backup';
import { track } from '@/lib/store/thunks/track';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useWords();
  const send = useSend();
  useEffect(() => send(track('crash', { during: 'render' })), [send]);
  return (
    <Page title={t('crash.title')}>
      <Invitation
        icon="lifebuoy"
        body={t('crash.body')}
        action={t('common.retry')}
        testID="crash-retry"
        onPress={onRetry}
      />
      <ExportButton
        testID="crash-rescue"
        look="outlined"
        label={t('recovery.rescue')}
        exporting={exportRescue}
      />
    </Page>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? (
      <CrashScreen onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
