import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { EraseButton } from '@/components/settings/EraseButton';
import { ExportButton } from '@/components/settings/ExportButton';
import { ImportButton } from '@/components/settings/ImportButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { HelperText } from '@/components/ui/HelperText';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { StorageErrorReason } from '@/lib/store/storage/format';
import { exportRescue, surveyRescue } from '@/lib/store/thunks/backup';
import { reloadPersistedState } from '@/lib/store/thunks/lifecycle';

export function RecoveryScreen({ reason }: { reason: StorageErrorReason }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [retried, setRetried] = useState(false);
  const [attempts, setAttempts] = useState(0);

  const [survey, setSurvey] = useState<{ count: number; isWhole: boolean }>();
  useEffect(() => void dispatch(surveyRescue()).then(setSurvey), [dispatch, attempts]);

  async function retry() {
    setRetried(false);
    await dispatch(reloadPersistedState());
    setRetried(true);
    setAttempts((count) => count + 1);
  }

  return (
    <View testID="recovery" style={layout.fill}>
      <Page title={t('recovery.title')}>
        <EmptyMessage
          icon="lifebuoy"
          body={t(`recovery.${reason}`)}
          action={t('common.retry')}
          testID="recovery-retry"
          onPress={retry}
        />
        <HelperText centered>{retried && t('recovery.stillFailing')}</HelperText>
        <Text color="muted">{t('recovery.rescueHint')}</Text>
        {survey && (
          <Text testID="recovery-survey" variant="labelLarge">
            {t(survey.isWhole ? 'recovery.whole' : 'recovery.partial', { count: survey.count })}
          </Text>
        )}
        <ExportButton
          testID="recovery-rescue"
          mode="outlined"
          label={t('recovery.rescue')}
          exporting={exportRescue}
        />
        <ImportButton label={t('recovery.restore')} />
        <EraseButton
          label={t('recovery.startFresh')}
          exportLabel={t('recovery.rescue')}
          exporting={exportRescue}
        />
      </Page>
    </View>
  );
}
