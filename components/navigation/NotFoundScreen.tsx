import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Page } from '@/components/ui/Page';
import { goBack, goHome } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('missing.title')} onBack={goBack}>
      <EmptyMessage
        icon="map-marker-question-outline"
        body={t('missing.body')}
        action={t('missing.action')}
        onPress={goHome}
      />
    </Page>
  );
}
