import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  if (!guard.asking) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      cancelLabel={t('common.keepEditing')}
      onCancel={guard.stay}
      confirm={{
        label: t('common.discard'),
        testID: 'discard-confirm',
        danger: true,
        onPress: guard.discard,
      }}
    />
  );
}
