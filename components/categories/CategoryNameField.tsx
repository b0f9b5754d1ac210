import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function CategoryNameField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation();
  return (
    <TextField
      testID="category-name"
      errorId="category-error"
      placeholder={t('categories.nameExample')}
      limit={TEXT_LIMITS.categoryName}
      {...props}
    />
  );
}
