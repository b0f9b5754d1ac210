import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { MissingScreen } from '@/components/shell/MissingScreen';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { ActionButton } from '@/components/ui/ActionButton';
import { Hero } from '@/components/ui/Hero';
import { IconDisc } from '@/components/ui/Icon';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SplitFigures } from '@/components/ui/SplitFigures';
import { goBack, openCategoryForm, openRecord } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useSelect } from '@/hooks/useStore';
import { formatYen, groupDigits } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useWords } from '@/lib/i18n/useWords';
import { selectHeirId, selectLedger } from '@/lib/store/selectors';

import { CategoryProjection } from './CategoryProjection';
import { CategoryTrend } from './CategoryTrend';
import { QuickAmounts } from './QuickAmounts';

export function CategoryDetail({ id }: { id: string }) {
  const { t } = useWords();
  const { name, icon, color } = useCategoryLooks()(id);
  const heirId = useSelect((state) => selectHeirId(state, id));
  const { yen, count } = tallyOverall(useSelect(selectLedger), { categoryId: id });

  // Deleted from the form above this screen: there is nothing left to come back to.
  const wasDeleted = heirId !== undefined && heirId !== id;
  useFocusEffect(useCallback(() => (wasDeleted ? goBack() : undefined), [wasDeleted]));
  if (heirId !== id) return <MissingScreen />;

  return (
    <Page title={name} onBack={goBack}>
      <View style={layout.centre}>
        <IconDisc name={icon} color={color} size={48} />
        <Hero caption={t('home.all')} figure={formatYen(yen)} testID="category-total" />
      </View>
      {count === 0 ? (
        <Invitation
          icon="sprout-outline"
          body={t('insight.categoryEmpty')}
          action={t('record.title')}
          onPress={() => openRecord({ category: id })}
        />
      ) : (
        <>
          <SplitFigures
            parts={[
              { label: t('insight.count'), figure: groupDigits(count), testID: 'category-count' },
              {
                label: t('insight.average'),
                figure: formatYen(Math.round(yen / count)),
                testID: 'category-average',
              },
            ]}
          />
          <QuickAmounts categoryId={id} />
          <CategoryProjection categoryId={id} />
          <CategoryTrend categoryId={id} color={color} />
          <LatestSkips list="category" categoryId={id} />
        </>
      )}
      <ActionButton
        testID="category-edit"
        look="outlined"
        icon="pencil-outline"
        label={t('categories.editTitle')}
        onPress={() => openCategoryForm(id)}
      />
    </Page>
  );
}
