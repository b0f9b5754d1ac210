import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { clockOf, dayOf } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectDevice } from '@/lib/store/selectors';
import { exportBackup } from '@/lib/store/thunks/backup';

import { EraseButton } from './EraseButton';
import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';

export function BackupScreen() {
  const { t } = useTranslation();
  const last = useAppSelector((state) => selectDevice(state).lastExportAt);

  return (
    <Page title={t('backup.title')} onBack={goBack}>
      <Card padded>
        <Text color="muted">{t('backup.exportBody')}</Text>
        <Text testID="backup-last" variant="labelLarge">
          {last
            ? t('backup.lastExport', {
                when: `${formatDate(t, dayOf(last), 'dayYear')} ${clockOf(last)}`,
              })
            : t('backup.neverExported')}
        </Text>
        <ExportButton testID="backup-export" label={t('backup.export')} exporting={exportBackup} />
      </Card>
      <Card padded>
        <Text color="muted">{t('backup.importBody')}</Text>
        <ImportButton />
      </Card>
      <EraseButton
        label={t('backup.erase')}
        body={t('backup.eraseBody')}
        exportLabel={t('backup.exportFirst')}
        exporting={exportBackup}
      />
    </Page>
  );
}
