import { useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { goBack, openCategoryForm } from '@/hooks/navigation';
import { useSelect, useSend } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
import { selectCategories, selectVisibleCategories } from '@/lib/store/selectors';
import { moveCategory } from '@/lib/store/thunks/categories';
import { orToast } from '@/lib/store/thunks/commit';

import { CategoryRow, MovableCategoryRow } from './CategoryRow';

export function CategoryList() {
  const { t } = useWords();
  const send = useSend();
  const scroller = useAnimatedRef<ScrollView>();
  const visible = useSelect(selectVisibleCategories);
  const hidden = useSelect(selectCategories).filter((category) => category.hidden);
  const [withArrows, setWithArrows] = useState(false);
  const move = (id: string, place: number) => send(orToast(moveCategory(id, place)));

  return (
    <Page title={t('categories.title')} onBack={goBack} scrollRef={scroller}>
      <ActionButton
        testID="category-add"
        icon="plus"
        label={t('categories.add')}
        onPress={() => openCategoryForm()}
      />
      <Section
        title={t('categories.shown')}
        link={{
          label: t(withArrows ? 'common.done' : 'categories.reorder'),
          testID: 'category-reorder',
          onPress: () => setWithArrows(!withArrows),
        }}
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
          <Txt kind="detail" ink="muted">
            {t('categories.hiddenHint')}
          </Txt>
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
