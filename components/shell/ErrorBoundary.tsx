import { Component, useEffect, type ReactNode } from 'react';

import { ExportButton } from '@/components/backup/ExportButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Page } from '@/components/ui/Page';
import { useAppDispatch } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { exportRescue } from '@/lib/store/thunks/recovery';
import { track } from '@/lib/store/thunks/track';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(track('crash', { during: 'render' })), [dispatch]);
  return (
    <Page title={t('crash.title')}>
      <EmptyMessage
        icon="lifebuoy"
        body={t('crash.body')}
        action={t('common.retry')}
        testID="crash-retry"
        onPress={onRetry}
      />
      <ExportButton
        testID="crash-rescue"
        mode="outlined"
        label={t('recovery.rescue')}
        exporting={() => exportRescue(t('recovery.standIn'))}
      />
    </Page>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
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
