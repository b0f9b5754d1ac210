import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { afterPaint } from '@/hooks/afterPaint';
import { useAppDispatch } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { StorageErrorReason } from '@/lib/store/storage/format';
import type { Recovery } from '@/lib/store/storage/recover';
import { reloadPersistedState } from '@/lib/store/thunks/lifecycle';
import { exportRescue, readRecovery, recordCountOf, repairData } from '@/lib/store/thunks/recovery';

import { EraseButton } from './EraseButton';
import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';
import { RecoverySummary } from './RecoverySummary';

function RepairDialog({ recovery, onClose }: { recovery: Recovery; onClose: () => void }) {
  const { t } = useTranslation();
  const { busy, message, submit } = useSubmit();
  const standInName = t('recovery.standIn');
  return (
    <ConfirmDialog
      title={t('recovery.repairTitle')}
      body={t('recovery.repairBody')}
      onCancel={onClose}
      outcome={<HelperText>{message}</HelperText>}
      confirm={{
        label: t('recovery.repair'),
        testID: 'recovery-repair-confirm',
        loading: busy,
        onPress: () => submit(afterPaint(repairData(standInName, recordCountOf(recovery.state)))),
      }}
    >
      <RecoverySummary recovery={recovery} />
      <ExportButton
        testID="repair-rescue"
        mode="outlined"
        label={t('recovery.rescue')}
        exporting={() => exportRescue(standInName)}
      />
    </ConfirmDialog>
  );
}

export function RecoveryScreen({ reason }: { reason: StorageErrorReason }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [attempts, setAttempts] = useState(0);
  const [recovery, setRecovery] = useState<Recovery | null>(null);
  const [isRepairing, setIsRepairing] = useState(false);
  const standInName = t('recovery.standIn');
  const rescue = () => exportRescue(standInName);
  // Data that is only hidden, or from a newer version, would lose by a repair.
  const canRepair = reason === 'damaged';

  useEffect(() => {
    dispatch(readRecovery(standInName)).then(setRecovery, () => setRecovery(null));
  }, [dispatch, standInName, attempts]);

  async function retry() {
    await dispatch(reloadPersistedState());
    setAttempts((count) => count + 1);
  }

  return (
    <View testID="recovery" style={layout.fill}>
      <Page title={t('recovery.title')}>
        <Card padded>
          <Text color="muted">{t(`recovery.${reason}`)}</Text>
          {recovery && (
            <View testID="recovery-survey" style={layout.stack}>
              <RecoverySummary recovery={recovery} />
            </View>
          )}
          {canRepair && (
            <Button
              testID="recovery-repair"
              icon="wrench-outline"
              label={t('recovery.repair')}
              disabled={!recovery}
              onPress={() => setIsRepairing(true)}
            />
          )}
          <Button
            testID="recovery-retry"
            mode={canRepair ? 'outlined' : 'contained'}
            label={t('common.retry')}
            onPress={retry}
          />
          <HelperText centered>{attempts > 0 && t('recovery.stillFailing')}</HelperText>
        </Card>
        <Text color="muted">{t('recovery.rescueHint')}</Text>
        <ExportButton
          testID="recovery-rescue"
          mode="outlined"
          label={t('recovery.rescue')}
          exporting={rescue}
        />
        <ImportButton />
        <EraseButton
          label={t('recovery.startFresh')}
          body={t('recovery.startFreshBody')}
          exportLabel={t('recovery.rescue')}
          exporting={rescue}
        />
        {isRepairing && recovery && (
          <RepairDialog recovery={recovery} onClose={() => setIsRepairing(false)} />
        )}
      </Page>
    </View>
  );
}
