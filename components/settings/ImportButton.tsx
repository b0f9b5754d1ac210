import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { Text } from '@/components/ui/Text';
import { afterPaint } from '@/hooks/afterPaint';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import type { BackupResult } from '@/lib/domain/backup/read';
import type { UserData } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { summariseAll } from '@/lib/domain/totals';
import { importErrorText } from '@/lib/i18n/importErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData } from '@/lib/store/selectors';
import { importBackup, pickBackup } from '@/lib/store/thunks/backup';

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

function ReplaceDialog({ userData, onClose }: { userData: UserData; onClose: () => void }) {
  const { t } = useTranslation();
  const { busy, message, submit } = useSubmit();
  const current = useAppSelector((state) =>
    state.session.phase === 'ready' ? selectUserData(state) : null,
  );
  return (
    <ConfirmDialog
      title={t('backup.replaceTitle')}
      body={t('backup.replaceBody')}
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
      <Contents testID="backup-incoming" label={t('backup.inFile')} userData={userData} />
    </ConfirmDialog>
  );
}

export function ImportButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reading, setReading] = useState<BackupResult | 'running' | null>(null);
  const { userData, importError } =
    reading === 'running' || !reading ? { userData: undefined, importError: undefined } : reading;

  async function pick() {
    setReading('running');
    setReading(await dispatch(pickBackup()));
  }

  return (
    <>
      <Button
        testID="backup-import"
        mode="outlined"
        icon="tray-arrow-down"
        label={label}
        loading={reading === 'running'}
        onPress={pick}
      />
      <HelperText testID="backup-error">
        {importError && `${t('backup.invalid')}\n${importErrorText(t, importError)}`}
      </HelperText>
      {userData && <ReplaceDialog userData={userData} onClose={() => setReading(null)} />}
    </>
  );
}
