import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Question } from '@/components/ui/Question';
import { Remark } from '@/components/ui/Remark';
import { Txt } from '@/components/ui/Txt';
import { afterPaint } from '@/hooks/afterPaint';
import { useSelect, useSend } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import type { BackupReading } from '@/lib/domain/backup/read';
import type { Book } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { summariseAll } from '@/lib/domain/totals';
import { refusalWords } from '@/lib/i18n/refusalWords';
import { useWords } from '@/lib/i18n/useWords';
import { selectBook } from '@/lib/store/selectors';
import { importBackup, pickBackup } from '@/lib/store/thunks/backup';

function Contents({ label, book, testID }: { label: string; book: Book | null; testID: string }) {
  const { t } = useWords();
  const all = book && summariseAll(book.ledger);
  return (
    <View accessible>
      <Txt kind="detail" ink="muted">
        {label}
      </Txt>
      <Txt testID={testID} kind="strong">
        {book && all
          ? [
              t('common.records', { count: all.count }),
              formatYen(all.yen),
              t('backup.goals', { count: book.goals.length }),
            ].join(' · ')
          : t('backup.unreadableData')}
      </Txt>
    </View>
  );
}

function ReplaceQuestion({ book, onClose }: { book: Book; onClose: () => void }) {
  const { t } = useWords();
  const { busy, message, submit } = useSubmit();
  const current = useSelect((state) =>
    state.session.phase === 'ready' ? selectBook(state) : null,
  );
  return (
    <Question
      title={t('backup.replaceTitle')}
      body={t('backup.replaceBody')}
      onCancel={onClose}
      outcome={<Remark testID="backup-error">{message}</Remark>}
      confirm={{
        label: t('backup.replace'),
        testID: 'backup-confirm',
        danger: true,
        busy,
        onPress: () => submit(afterPaint(importBackup(book)), onClose),
      }}
    >
      <Contents testID="backup-current" label={t('backup.onDevice')} book={current} />
      <Contents testID="backup-incoming" label={t('backup.inFile')} book={book} />
    </Question>
  );
}

export function ImportButton({ label }: { label: string }) {
  const { t } = useWords();
  const send = useSend();
  const [reading, setReading] = useState<BackupReading | 'running' | null>(null);
  const { book, refusal } =
    reading === 'running' || !reading ? { book: undefined, refusal: undefined } : reading;

  async function pick() {
    setReading('running');
    setReading(await send(pickBackup()));
  }

  return (
    <>
      <ActionButton
        testID="backup-import"
        look="outlined"
        icon="tray-arrow-down"
        label={label}
        busy={reading === 'running'}
        onPress={pick}
      />
      <Remark testID="backup-error">
        {refusal && `${t('backup.invalid')}\n${refusalWords(t, refusal)}`}
      </Remark>
      {book && <ReplaceQuestion book={book} onClose={() => setReading(null)} />}
    </>
  );
}
