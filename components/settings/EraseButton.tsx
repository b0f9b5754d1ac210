import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Question } from '@/components/ui/Question';
import { Remark } from '@/components/ui/Remark';
import { useSubmit } from '@/hooks/useSubmit';
import { useWords } from '@/lib/i18n/useWords';
import { eraseEverything } from '@/lib/store/thunks/backup';
import type { Change } from '@/lib/store/thunks/commit';

import { ExportButton } from './ExportButton';

type Props = { label: string; exportLabel: string; exporting: () => Change };

function EraseQuestion({
  exportLabel,
  exporting,
  onClose,
}: Omit<Props, 'label'> & { onClose: () => void }) {
  const { t } = useWords();
  const { busy, message, submit } = useSubmit();
  return (
    <Question
      title={t('backup.eraseTitle')}
      body={t('backup.eraseBody')}
      onCancel={onClose}
      outcome={<Remark>{message}</Remark>}
      confirm={{
        label: t('common.delete'),
        testID: 'erase-confirm',
        danger: true,
        busy,
        onPress: () => submit(eraseEverything(), onClose),
      }}
    >
      <ExportButton
        testID="erase-export"
        look="outlined"
        label={exportLabel}
        exporting={exporting}
      />
    </Question>
  );
}

export function EraseButton({ label, ...question }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        testID="erase-open"
        look="outlined"
        danger
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && <EraseQuestion {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
