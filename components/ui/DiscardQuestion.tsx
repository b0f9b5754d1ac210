import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { Question } from './Question';

export function DiscardQuestion({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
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
