import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useTranslation } from '@/lib/i18n/useTranslation';

type Props = { note: string; onChange: (changes: { note: string }) => void; onDone: () => void };

export function NotePanel({ note, onChange, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      flush
      autoFocus
      testID="record-note"
      label={t('record.note')}
      placeholder={t('record.noteExample')}
      limit={TEXT_LIMITS.note}
      value={note}
      onChangeText={(text) => onChange({ note: text })}
      onSubmitEditing={onDone}
      right={
        <IconButton
          testID="record-note-done"
          icon="dialpad"
          label={t('record.backToPad')}
          onPress={onDone}
        />
      }
    />
  );
}
