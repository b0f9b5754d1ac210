import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { refOf } from '@/lib/domain/ledger';
import type { Skip } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { skip: Skip; onRepeat: () => void; onDelete: () => void };

export function EditActions({ skip, onRepeat, onDelete }: Props) {
  const { t } = useTranslation();
  const { danger } = usePalette();
  return (
    <ChipRow centered>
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
    </ChipRow>
  );
}
