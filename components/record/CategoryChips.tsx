import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView as NativeScrollView } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { CategoryChoices } from '@/components/categories/CategoryChoices';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { selectCategories } from '@/lib/store/selectors';
import { TOUCH } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  chosenId: string;
  /** The edited record's own category, which is offered even when hidden. */
  keptId?: string;
  onChange: (changes: { categoryId: string }) => void;
  onPanel: (panel: 'category') => void;
};

/** The only part of the sheet that gives way, and scrolls, when room is short. */
export function CategoryChips({ chosenId, keptId, onChange, onPanel }: Props) {
  const { t } = useTranslation();
  const { line } = usePalette();
  const categories = useSelect(selectCategories).filter(
    ({ id, hidden }) => !hidden || id === keptId,
  );
  const scroller = useRef<NativeScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const [viewHeight, setViewHeight] = useState(0);
  const [tapped, setTapped] = useState<string | null>(null);

  // A chip that was tapped is in view already, and must not move.
  const reveal = (id: string, top = tops.current.get(id)) => {
    if (id !== chosenId || id === tapped || top === undefined || viewHeight === 0) return;
    scroller.current?.scrollTo({
      y: top + TOUCH <= viewHeight ? 0 : top - (viewHeight - TOUCH) / 2,
      animated: false,
    });
  };
  useEffect(() => reveal(chosenId));

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      style={[styles.grid, { borderColor: line }]}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
    >
      <View style={[layout.wrap, styles.chips]}>
        <CategoryChoices
          name="category-chip"
          categories={categories}
          chosenId={chosenId}
          onChipLayout={(id) =>
            ({ nativeEvent }) => {
              tops.current.set(id, nativeEvent.layout.y);
              reveal(id, nativeEvent.layout.y);
            }}
          onChoose={(id) => {
            setTapped(id);
            onChange({ categoryId: id });
          }}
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
}

const styles = StyleSheet.create({
  // Half a row shows that there is more.
  grid: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: TOUCH * 3.6,
    marginVertical: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  chips: { paddingVertical: 4 },
});
