import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { EraseButton } from '@/components/settings/EraseButton';
import { ExportButton } from '@/components/settings/ExportButton';
import { ImportButton } from '@/components/settings/ImportButton';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Remark } from '@/components/ui/Remark';
import { Txt } from '@/components/ui/Txt';
import { useSend } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
import type { FaultReason } from '@/lib/store/storage/format';
import { exportRescue, surveyRescue } from '@/lib/store/thunks/backup';
import { reloadSaved } from '@/lib/store/thunks/lifecycle';

export function RecoveryScreen({ reason }: { reason: FaultReason }) {
  const { t } = useWords();
  const send = useSend();
  const [retried, setRetried] = useState(false);
  const [attempts, setAttempts] = useState(0);

  const [survey, setSurvey] = useState<{ count: number; isWhole: boolean }>();
  useEffect(() => void send(surveyRescue()).then(setSurvey), [send, attempts]);

  async function retry() {
    setRetried(false);
    await send(reloadSaved());
    setRetried(true);
    setAttempts((count) => count + 1);
  }

  return (
    <View testID="recovery" style={layout.fill}>
      <Page title={t('recovery.title')}>
        <Invitation
          icon="lifebuoy"
          body={t(`recovery.${reason}`)}
          action={t('common.retry')}
          testID="recovery-retry"
          onPress={retry}
        />
        <Remark centred>{retried && t('recovery.stillFailing')}</Remark>
        <Txt ink="muted">{t('recovery.rescueHint')}</Txt>
        {survey && (
          <Txt testID="recovery-survey" kind="label">
            {t(survey.isWhole ? 'recovery.whole' : 'recovery.partial', { count: survey.count })}
          </Txt>
        )}
        <ExportButton
          testID="recovery-rescue"
          look="outlined"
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
