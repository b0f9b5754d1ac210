import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/ListItem';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { goBack, openBlankRecord, openChip } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { chipKey, type RepeatChip } from '@/lib/domain/chips';
import { LIMITS } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectHomeChips, selectUserData } from '@/lib/store/selectors';
import { moveChip, removeChip, saveChip } from '@/lib/store/thunks/chips';
import { withErrorToast, type WriteThunk } from '@/lib/store/thunks/commit';

import { useChipLabel } from './useChipLabel';

function ChipList({ chips }: { chips: RepeatChip[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getCategoryDisplay = useCategoryDisplay();
  const labelOf = useChipLabel(chips);
  const run = (thunk: WriteThunk) => dispatch(withErrorToast(thunk));

  return chips.map((chip, index) => {
    const { icon, color, hidden } = getCategoryDisplay(chip.categoryId);
    const label = labelOf(chip);
    const name = `${formatYen(chip.amountYen)} ${label}`;
    return (
      <Card key={chipKey(chip)}>
        <ListItem
          testID="chip-row"
          left={<IconAvatar name={icon} color={color} />}
          title={formatYen(chip.amountYen)}
          description={hidden ? t('categories.hiddenName', { name: label }) : label}
          right={<Icon name="pencil-outline" />}
          onPress={() => openChip(chip, 'chip')}
        />
        <View style={styles.actions}>
          <MoveButtons
            name={name}
            testIDs={['chip-up', 'chip-down']}
            isFirst={index === 0}
            isLast={index === chips.length - 1}
            onMove={(by) => run(moveChip(chip, index + by))}
          />
          <View style={layout.fill} />
          {!chip.id && (
            <IconButton
              testID="chip-pin"
              icon="pin-outline"
              label={`${t('record.pin')}: ${name}`}
              onPress={() => run(saveChip(chip))}
            />
          )}
          <Button
            testID={chip.id ? 'chip-unpin' : 'chip-dismiss'}
            mode="text"
            label={t(chip.id ? 'chips.unpin' : 'chips.dismiss')}
            onPress={() => run(removeChip(chip))}
            style={layout.shrink}
          />
        </View>
      </Card>
    );
  });
}

/** Edit, move, unpin and dismiss Home's chips. */
export function ChipsScreen() {
  const { t } = useTranslation();
  const favorites = useAppSelector((state) => selectUserData(state).favorites);
  const { learned } = useAppSelector(selectHomeChips);

  return (
    <Page title={t('chips.title')} onBack={goBack}>
      <Section title={t('chips.favorites', { count: favorites.length, limit: LIMITS.favorites })}>
        {favorites.length === 0 && (
          <EmptyMessage
            icon="pin-outline"
            body={t('chips.noFavorites')}
            action={t('record.title')}
            onPress={openBlankRecord}
          />
        )}
        <ChipList chips={favorites} />
      </Section>
      {learned.length > 0 && (
        <Section title={t('chips.learned')}>
          <ChipList chips={learned} />
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, marginTop: -6 },
});
