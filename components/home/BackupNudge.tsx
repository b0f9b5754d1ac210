import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import { afterPaint } from '@/hooks/afterPaint';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectBackupNudgeCount } from '@/lib/store/selectors';
import { dismissBackupNudge, exportBackup } from '@/lib/store/thunks/backup';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { usePalette } from '@/lib/theme/usePalette';

export function BackupNudge() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { muted } = usePalette();
  const count = useAppSelector(selectBackupNudgeCount);
  const { submit } = useSubmit();
  if (count === 0) return null;

  return (
    <Card style={styles.card}>
      <ListItem
        testID="backup-nudge"
        left={<IconAvatar name="tray-arrow-up" />}
        right={null}
        title={t('backup.nudgeTitle')}
        description={t('backup.nudgeBody', { count })}
        onPress={() => submit(withErrorToast(afterPaint(exportBackup({ kind: 'exported' }))))}
        style={styles.item}
      />
      <IconButton
        testID="backup-nudge-dismiss"
        icon="close"
        color={muted}
        label={t('backup.notNow')}
        onPress={() => dispatch(withErrorToast(dismissBackupNudge()))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  item: { flex: 1, paddingRight: 0 },
});
