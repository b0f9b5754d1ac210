import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { PaceLink } from '@/components/calculator/PaceLink';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { HeroAmount } from '@/components/ui/HeroAmount';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { goBack, openCategoryForm, openRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { Month } from '@/lib/domain/days';
import { formatYen, groupDigits } from '@/lib/domain/money';
import { tallyOverall } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectMergeTargetId } from '@/lib/store/selectors';

import { CategoryTrend } from './CategoryTrend';
import { QuickAmounts } from './QuickAmounts';
import { RecordSelection } from './RecordSelection';

export function CategoryDetail({ id, month }: { id: string; month?: Month }) {
  const { t } = useTranslation();
  const { name, icon, color, hidden } = useCategoryDisplay()(id);
  const mergeTargetId = useAppSelector((state) => selectMergeTargetId(state, id));
  const { yen, count } = tallyOverall(useAppSelector(selectLedger), { categoryId: id });
  const [isSelecting, setIsSelecting] = useState(false);

  // Deleted from the form above this screen: there is nothing left to come back to.
  const wasDeleted = mergeTargetId !== undefined && mergeTargetId !== id;
  useFocusEffect(useCallback(() => (wasDeleted ? goBack() : undefined), [wasDeleted]));
  if (mergeTargetId !== id) return <NotFoundScreen />;
  if (isSelecting) return <RecordSelection categoryId={id} onClose={() => setIsSelecting(false)} />;

  const record = () => openRecord({ category: id });
  return (
    <Page title={name} onBack={goBack}>
      <View style={layout.center}>
        <IconAvatar name={icon} color={color} size={48} />
        <HeroAmount caption={t('home.all')} figure={formatYen(yen)} testID="category-total" />
        {hidden && (
          <Text testID="category-hidden" variant="bodySmall" color="muted" centered>
            {`${t('categories.hidden')} · ${t('categories.hiddenHint')}`}
          </Text>
        )}
      </View>
      {count === 0 ? (
        <EmptyMessage
          icon="sprout-outline"
          body={t('breakdown.categoryEmpty')}
          action={t('record.title')}
          testID="category-record"
          onPress={record}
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
          <Button testID="category-record" icon="plus" label={t('record.title')} onPress={record} />
        </>
      )}
      <QuickAmounts categoryId={id} />
      {count > 0 && (
        <>
          <PaceLink testID="category-projection" categoryId={id} />
          <CategoryTrend categoryId={id} color={color} initialMonth={month} />
          <LatestSkips list="category" categoryId={id} onSelect={() => setIsSelecting(true)} />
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
