import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { refOf } from '@/lib/domain/ledger';
import type { Skip } from '@/lib/domain/model';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { skip: Skip; onRepeat: () => void; onDelete: () => void };

export function EditActions({ skip, onRepeat, onDelete }: Props) {
  const { t } = useWords();
  const { danger } = usePalette();
  return (
    <ChipStrip centred>
      <Chip
        testID="record-delete"
        icon="trash-can-outline"
        iconColor={danger}
        label={t('common.delete')}
        onPress={onDelete}
      />
      <Chip testID="record-again" label={t('record.again')} onPress={onRepeat} />
      <Chip
        testID="record-share"
        label={t('common.share')}
        onPress={() => router.replace({ pathname: '/share', params: refOf(skip) })}
      />
    </ChipStrip>
  );
}
