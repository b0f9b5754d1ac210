import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { openHeldItem } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { soonestFirst } from '@/lib/domain/heldItems';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData } from '@/lib/store/selectors';
import { withErrorToast } from '@/lib/store/thunks/commit';
import { removeHeldItem } from '@/lib/store/thunks/heldItems';
import { usePalette } from '@/lib/theme/usePalette';

import { useDueText } from './useDueText';

export function HeldItemList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dueText = useDueText();
  const { muted } = usePalette();
  const getCategoryDisplay = useCategoryDisplay();
  const items = soonestFirst(useAppSelector((state) => selectUserData(state).heldItems));
  if (items.length === 0) return null;

  return (
    <Section title={t('later.listTitle')}>
      <ListCard>
        {items.map(({ id, name, amountYen, categoryId, dueOn }) => {
          const category = getCategoryDisplay(categoryId);
          const title = name ?? category.name;
          return (
            <View key={id} style={styles.row}>
              <ListItem
                testID="later-row"
                left={<IconAvatar name={category.icon} color={category.color} />}
                right={null}
                title={title}
                description={`${formatYen(amountYen)} · ${dueText(dueOn)}`}
                onPress={() => openHeldItem({ id })}
                style={styles.item}
              />
              <IconButton
                testID="later-remove"
                icon="close"
                color={muted}
                label={`${t('later.remove')}: ${title}`}
                onPress={() => dispatch(withErrorToast(removeHeldItem(id, 'heldRemoved')))}
              />
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  item: { flex: 1, paddingRight: 0 },
});
