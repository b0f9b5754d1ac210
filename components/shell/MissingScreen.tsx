import { Invitation } from '@/components/ui/Invitation';
import { Page } from '@/components/ui/Page';
import { goBack, goHome } from '@/hooks/navigation';
import { useWords } from '@/lib/i18n/useWords';

export function MissingScreen() {
  const { t } = useWords();
  return (
    <Page title={t('missing.title')} onBack={goBack}>
      <Invitation
        icon="map-marker-question-outline"
        body={t('missing.body')}
        action={t('missing.action')}
        onPress={goHome}
      />
    </Page>
  );
}
