import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useSubmit } from '@/hooks/useSubmit';
import { preselectedCategoryId } from '@/lib/domain/categories';
import { formatYen } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectLedger } from '@/lib/store/selectors';
import { mergeCategory } from '@/lib/store/thunks/categories';

import { CategoryOptions } from './CategoryOptions';

type Props = { id: string; name: string; onCancel: () => void; onMerged: () => void };

export function MergeDialog({ id, name, onCancel, onMerged }: Props) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const { busy, message, submit } = useSubmit();
  const ledger = useAppSelector(selectLedger);
  const others = useAppSelector(selectCategories).filter((category) => category.id !== id);
  // Read once, so that the preview holds still while the move is saved.
  const [{ yen, count }] = useState(() => tallyOverall(ledger, { categoryId: id }));
  const [intoId, setIntoId] = useState(count ? null : preselectedCategoryId(others, ''));

  return (
    <ConfirmDialog
      title={t('categories.deleteTitle', { name })}
      body={t(count ? 'categories.chooseReplacement' : 'categories.noRecords')}
      onCancel={onCancel}
      outcome={
        <>
          {count > 0 && intoId && (
            <Text testID="merge-preview" variant="titleSmall" aria-live="polite">
              {t('categories.mergePreview', {
                count,
                total: formatYen(yen),
                name: getCategoryDisplay(intoId).name,
              })}
            </Text>
          )}
          <HelperText>{message}</HelperText>
        </>
      }
      confirm={{
        label: t(count ? 'categories.moveAndDelete' : 'common.delete'),
        testID: 'category-delete-confirm',
        danger: true,
        disabled: !intoId,
        loading: busy,
        onPress: () => intoId && submit(mergeCategory(id, intoId), onMerged),
      }}
    >
      {count > 0 && (
        <View role="radiogroup" aria-label={t('categories.title')} style={layout.wrap}>
          <CategoryOptions
            name="replace-with"
            categories={others}
            selectedId={intoId}
            onSelect={setIntoId}
          />
        </View>
      )}
    </ConfirmDialog>
  );
}
