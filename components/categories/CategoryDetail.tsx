import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { HeroAmount } from '@/components/ui/HeroAmount';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { StatRow } from '@/components/ui/StatRow';
import { goBack, openCategoryForm, openRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { formatYen, groupDigits } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectMergeTargetId, selectLedger } from '@/lib/store/selectors';

import { CategoryProjection } from './CategoryProjection';
import { CategoryTrend } from './CategoryTrend';
import { QuickAmounts } from './QuickAmounts';

export function CategoryDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const { name, icon, color } = useCategoryDisplay()(id);
  const mergeTargetId = useAppSelector((state) => selectMergeTargetId(state, id));
  const { yen, count } = tallyOverall(useAppSelector(selectLedger), { categoryId: id });

  // Deleted from the form above this screen: there is nothing left to come back to.
  const wasDeleted = mergeTargetId !== undefined && mergeTargetId !== id;
  useFocusEffect(useCallback(() => (wasDeleted ? goBack() : undefined), [wasDeleted]));
  if (mergeTargetId !== id) return <NotFoundScreen />;

  return (
    <Page title={name} onBack={goBack}>
      <View style={layout.centre}>
        <IconAvatar name={icon} color={color} size={48} />
        <HeroAmount caption={t('home.all')} figure={formatYen(yen)} testID="category-total" />
      </View>
      {count === 0 ? (
        <EmptyMessage
          icon="sprout-outline"
          body={t('breakdown.categoryEmpty')}
          action={t('record.title')}
          onPress={() => openRecord({ category: id })}
        />
      ) : (
        <>
          <StatRow
            parts={[
              { label: t('breakdown.count'), figure: groupDigits(count), testID: 'category-count' },
              {
                label: t('breakdown.average'),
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
      <Button
        testID="category-edit"
        mode="outlined"
        icon="pencil-outline"
        label={t('categories.editTitle')}
        onPress={() => openCategoryForm(id)}
      />
    </Page>
  );
}
