import { useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { goBack, openCategoryForm } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectVisibleCategories } from '@/lib/store/selectors';
import { moveCategory } from '@/lib/store/thunks/categories';
import { withErrorToast } from '@/lib/store/thunks/commit';

import { CategoryRow, MovableCategoryRow } from './CategoryRow';

export function CategoryList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scroller = useAnimatedRef<ScrollView>();
  const visible = useAppSelector(selectVisibleCategories);
  const hidden = useAppSelector(selectCategories).filter((category) => category.hidden);
  const [withArrows, setWithArrows] = useState(false);
  const move = (id: string, place: number) => dispatch(withErrorToast(moveCategory(id, place)));

  return (
    <Page title={t('categories.title')} onBack={goBack} scrollRef={scroller}>
      <Button
        testID="category-add"
        icon="plus"
        label={t('categories.add')}
        onPress={() => openCategoryForm()}
      />
      <Section
        title={t('categories.shown')}
        links={[
          {
            label: t(withArrows ? 'common.done' : 'categories.reorder'),
            testID: 'category-reorder',
            onPress: () => setWithArrows(!withArrows),
          },
        ]}
      >
        <Sortable.Grid
          customHandle
          data={visible}
          rowGap={8}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          dragActivationDelay={0}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && move(key, toIndex)}
          renderItem={({ item, index }) => (
            <MovableCategoryRow
              id={item.id}
              withArrows={withArrows}
              isFirst={index === 0}
              isLast={index === visible.length - 1}
              onMove={(by) => move(item.id, index + by)}
            />
          )}
        />
      </Section>
      {hidden.length > 0 && (
        <Section title={t('categories.hidden')}>
          <Text variant="bodySmall" color="muted">
            {t('categories.hiddenHint')}
          </Text>
          <View testID="hidden-categories" style={layout.stack}>
            {hidden.map(({ id }) => (
              <Card key={id}>
                <CategoryRow id={id} />
              </Card>
            ))}
          </View>
        </Section>
      )}
    </Page>
  );
}
