import { memo } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { selectableCategories } from '@/lib/domain/categories';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';
import type { IconName } from '@/lib/theme/iconSet';
import { translucent } from '@/lib/theme/palette';
import { GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { useGridScroll } from './useGridScroll';

type TileProps = TouchableProps & {
  label: string;
  icon: IconName;
  color: string;
  selected?: boolean;
};

function Tile({ label, icon, color, selected, ...rest }: TileProps) {
  const { card } = usePalette();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={[styles.tile, selected && { backgroundColor: translucent(color) }]}
    >
      <View style={[styles.disc, { backgroundColor: selected ? color : translucent(color) }]}>
        <Icon name={icon} size={18} color={selected ? card : color} />
      </View>
      <Text variant="labelSmall" centered maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = {
  selectedId: string;
  /** The category that the sheet opened on, which is offered even when hidden. */
  keptId: string;
  onChange: (changes: { categoryId: string }) => void;
  onPanel: (panel: 'category') => void;
};

/** The only part of the sheet that gives way, and scrolls, when room is short. */
export const CategoryGrid = memo(function CategoryGrid({
  selectedId,
  keptId,
  onChange,
  onPanel,
}: Props) {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const getCategoryDisplay = useCategoryDisplay();
  const categories = selectableCategories(useAppSelector(selectCategories), keptId);
  // Measuring slows the sheet's opening, and two rows of the usual size always fit.
  const { fontScale, height } = useWindowDimensions();
  const mayScroll = categories.length >= 8 || fontScale > 1 || height < 640;
  const { scroller, hasMore, scrollProps, onTileLayout } = useGridScroll(selectedId);

  return (
    <View style={styles.frame}>
      <ScrollView
        key={String(mayScroll)}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        {...(mayScroll && scrollProps)}
      >
        <View style={styles.grid}>
          {categories.map(({ id }) => {
            const { name, icon, color } = getCategoryDisplay(id);
            return (
              <Tile
                key={id}
                testID={`category-chip-${id}`}
                label={name}
                icon={icon}
                color={color}
                selected={id === selectedId}
                onLayout={
                  mayScroll ? (event: LayoutChangeEvent) => onTileLayout(id, event) : undefined
                }
                onPress={() => onChange({ categoryId: id })}
              />
            );
          })}
          <Tile
            testID="category-new"
            label={t('record.newCategory')}
            icon="plus"
            color={muted}
            onPress={() => onPanel('category')}
          />
        </View>
      </ScrollView>
      {hasMore && (
        <View testID="categories-more" style={styles.more}>
          <Icon name="chevron-down" size={18} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Half a row shows that there is more.
  frame: { flexShrink: 1, maxHeight: 220, marginTop: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 5,
    borderRadius: 14,
  },
  disc: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '100%' },
  more: { position: 'absolute', right: -GUTTER, bottom: 0, pointerEvents: 'none' },
});
