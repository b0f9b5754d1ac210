import { Field } from '@/components/ui/Field';
import { IconTap } from '@/components/ui/IconTap';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useWords } from '@/lib/i18n/useWords';

type Props = { note: string; onChange: (changes: { note: string }) => void; onDone: () => void };

export function NotePanel({ note, onChange, onDone }: Props) {
  const { t } = useWords();
  return (
    <Field
      flush
      autoFocus
      testID="record-note"
      label={t('record.note')}
      placeholder={t('record.noteExample')}
      limit={TEXT_LIMITS.note}
      value={note}
      onChangeText={(text) => onChange({ note: text })}
      onSubmitEditing={onDone}
      trailing={
        <IconTap
          testID="record-note-done"
          icon="dialpad"
          label={t('record.backToPad')}
          onPress={onDone}
        />
      }
    />
  );
}
