import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Question } from '@/components/ui/Question';
import { Remark } from '@/components/ui/Remark';
import { Txt } from '@/components/ui/Txt';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useSelect } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { preselectedCategoryId } from '@/lib/domain/categories';
import { formatYen } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useWords } from '@/lib/i18n/useWords';
import { selectCategories, selectLedger } from '@/lib/store/selectors';
import { mergeCategory } from '@/lib/store/thunks/categories';

import { CategoryChoices } from './CategoryChoices';

type Props = { id: string; name: string; onCancel: () => void; onMerged: () => void };

export function MergeQuestion({ id, name, onCancel, onMerged }: Props) {
  const { t } = useWords();
  const lookOf = useCategoryLooks();
  const { busy, message, submit } = useSubmit();
  const ledger = useSelect(selectLedger);
  const others = useSelect(selectCategories).filter((category) => category.id !== id);
  // Read once, so that the preview holds still while the move is saved.
  const [{ yen, count }] = useState(() => tallyOverall(ledger, { categoryId: id }));
  const [intoId, setIntoId] = useState(count ? null : preselectedCategoryId(others, ''));

  return (
    <Question
      title={t('categories.deleteTitle', { name })}
      body={t(count ? 'categories.chooseReplacement' : 'categories.noRecords')}
      onCancel={onCancel}
      outcome={
        <>
          {count > 0 && intoId && (
            <Txt testID="merge-preview" kind="strong" aria-live="polite">
              {t('categories.mergePreview', {
                count,
                total: formatYen(yen),
                name: lookOf(intoId).name,
              })}
            </Txt>
          )}
          <Remark>{message}</Remark>
        </>
      }
      confirm={{
        label: t(count ? 'categories.moveAndDelete' : 'common.delete'),
        testID: 'category-delete-confirm',
        danger: true,
        disabled: !intoId,
        busy,
        onPress: () => intoId && submit(mergeCategory(id, intoId), onMerged),
      }}
    >
      {count > 0 && (
        <View role="radiogroup" aria-label={t('categories.title')} style={layout.wrap}>
          <CategoryChoices
            name="replace-with"
            categories={others}
            chosenId={intoId}
            onChoose={setIntoId}
          />
        </View>
      )}
    </Question>
  );
}
