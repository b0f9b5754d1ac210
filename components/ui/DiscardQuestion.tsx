import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useWords } from '@/lib/i18n/useWords';

import { Question } from './Question';

export function DiscardQuestion({ guard }: { guard: DiscardGuard }) {
  const { t } = useWords();
  if (!guard.asking) return null;
  return (
    <Question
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
