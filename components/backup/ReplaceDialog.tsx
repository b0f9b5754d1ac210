import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { Text } from '@/components/ui/Text';
import { afterPaint } from '@/hooks/afterPaint';
import { useAppStore } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import type { Backup } from '@/lib/domain/backup/read';
import { localDayOf } from '@/lib/domain/days';
import type { UserData } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { summariseAll } from '@/lib/domain/totals';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData } from '@/lib/store/selectors';
import { importBackup } from '@/lib/store/thunks/replaceData';

function Contents({
  label,
  userData,
  testID,
}: {
  label: string;
  userData: UserData | null;
  testID: string;
}) {
  const { t } = useTranslation();
  const all = userData && summariseAll(userData.ledger);
  return (
    <View accessible>
      <Text variant="bodySmall" color="muted">
        {label}
      </Text>
      <Text testID={testID} variant="titleSmall">
        {userData && all
          ? [
              t('common.records', { count: all.count }),
              formatYen(all.yen),
              t('backup.goals', { count: userData.goals.length }),
            ].join(' · ')
          : t('backup.unreadableData')}
      </Text>
    </View>
  );
}

export function ReplaceDialog({
  backup: { userData, exportedAt, missingCount },
  onClose,
}: {
  backup: Backup;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { busy, message, submit } = useSubmit();
  const store = useAppStore();
  // Read once, so that both sides hold still while the import is saved.
  const [current] = useState(() =>
    store.getState().session.phase === 'ready' ? selectUserData(store.getState()) : null,
  );

  return (
    <ConfirmDialog
      title={t('backup.replaceTitle')}
      body={t(current ? 'backup.canUndo' : 'backup.cannotUndo')}
      onCancel={onClose}
      outcome={<HelperText testID="backup-error">{message}</HelperText>}
      confirm={{
        label: t('backup.replace'),
        testID: 'backup-confirm',
        danger: true,
        loading: busy,
        onPress: () => submit(afterPaint(importBackup(userData)), onClose),
      }}
    >
      <Contents testID="backup-current" label={t('backup.onDevice')} userData={current} />
      <Contents
        testID="backup-incoming"
        label={
          exportedAt
            ? t('backup.inFileFrom', { day: formatDate(t, localDayOf(exportedAt), 'dayYear') })
            : t('backup.inFile')
        }
        userData={userData}
      />
      {missingCount > 0 && (
        <Text testID="backup-missing" variant="labelLarge" color="danger">
          {t('backup.notInFile', { count: missingCount })}
        </Text>
      )}
    </ConfirmDialog>
  );
}
