import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { layout } from '@/components/ui/layout';
import { useAppDispatch } from '@/hooks/store';
import type { BackupResult } from '@/lib/domain/backup/read';
import { importErrorText } from '@/lib/i18n/importErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { pickBackup } from '@/lib/store/thunks/pickBackup';

import { ReplaceDialog } from './ReplaceDialog';

export function ImportButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [run, setRun] = useState<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<BackupResult | null>(null);
  useEffect(() => () => run?.abort(), [run]);

  async function pick() {
    const controller = new AbortController();
    setRun(controller);
    setResult(null);
    setResult(await dispatch(pickBackup({ onProgress: setProgress, signal: controller.signal })));
    setRun(null);
    setProgress(null);
  }

  return (
    <>
      <Button
        testID="backup-import"
        mode="outlined"
        icon="tray-arrow-down"
        label={t('backup.import')}
        loading={run !== null}
        onPress={pick}
      />
      {progress !== null && (
        <View testID="backup-progress" style={layout.row}>
          <View style={layout.fill}>
            <PaperProgressBar
              animatedValue={progress}
              aria-label={t('backup.checking')}
              style={styles.bar}
            />
          </View>
          <Button
            testID="backup-cancel"
            mode="text"
            label={t('common.cancel')}
            onPress={() => run?.abort()}
          />
        </View>
      )}
      <HelperText testID="backup-error">
        {result?.importError && importErrorText(t, result.importError)}
      </HelperText>
      {result?.backup && <ReplaceDialog backup={result.backup} onClose={() => setResult(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
