import { memo, useRef } from 'react';
import { StyleSheet, View, type ScrollView as NativeScrollView } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { CategoryOptions } from '@/components/categories/CategoryOptions';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { useAppSelector } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  selectedId: string;
  /** The edited record's own category, which is offered even when hidden. */
  keptId?: string;
  onChange: (changes: { categoryId: string }) => void;
  onPanel: (panel: 'category') => void;
};

/** The only part of the sheet that gives way, and scrolls, when room is short. */
export const CategoryChips = memo(function CategoryChips({
  selectedId,
  keptId,
  onChange,
  onPanel,
}: Props) {
  const { t } = useTranslation();
  const { line } = usePalette();
  const categories = useAppSelector(selectCategories).filter(
    ({ id, hidden }) => !hidden || id === keptId,
  );
  const scroller = useRef<NativeScrollView>(null);
  const reveal = ({ y }: { y: number }) =>
    scroller.current?.scrollTo({ y: Math.max(y - MIN_TOUCH_SIZE, 0), animated: false });

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      style={[styles.grid, { borderColor: line }]}
    >
      <View style={[layout.wrap, styles.chips]}>
        <CategoryOptions
          name="category-chip"
          categories={categories}
          selectedId={selectedId}
          onReveal={reveal}
          onSelect={(categoryId) => onChange({ categoryId })}
        />
        <Chip
          testID="category-new"
          icon="plus"
          label={t('record.newCategory')}
          onPress={() => onPanel('category')}
        />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // Half a row shows that there is more.
  grid: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: MIN_TOUCH_SIZE * 5.6,
    marginVertical: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  chips: { paddingVertical: 2 },
});
