import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { goBack } from '@/hooks/navigation';
import { useSelect } from '@/hooks/useStore';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { exportBackup } from '@/lib/store/thunks/backup';

import { EraseButton } from './EraseButton';
import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';

export function BackupScreen() {
  const { t } = useWords();
  const last = useSelect((state) => state.saved.install.lastExportAt);
  return (
    <Page title={t('backup.title')} onBack={goBack}>
      <Card padded>
        <Txt ink="muted">{t('backup.exportBody')}</Txt>
        <Txt testID="backup-last" kind="label" aria-live="polite">
          {last
            ? t('backup.lastExport', {
                when: `${formatDate(t, last, 'dayYear')} ${last.slice(11, 16)}`,
              })
            : t('backup.neverExported')}
        </Txt>
        {last && (
          <Txt kind="detail" ink="muted">
            {t('backup.checkSaved')}
          </Txt>
        )}
        <ExportButton testID="backup-export" label={t('backup.export')} exporting={exportBackup} />
      </Card>
      <Card padded>
        <Txt ink="muted">{t('backup.importBody')}</Txt>
        <ImportButton label={t('backup.import')} />
      </Card>
      <EraseButton
        label={t('backup.erase')}
        exportLabel={t('backup.exportFirst')}
        exporting={exportBackup}
      />
    </Page>
  );
}
