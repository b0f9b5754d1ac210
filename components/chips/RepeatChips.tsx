import { router } from 'expo-router';
import { View } from 'react-native';

import { useOneTapRecord } from '@/components/record/useOneTapRecord';
import { layout } from '@/components/ui/layout';
import { TextLink } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { openChip } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { chipKey, type RepeatChip } from '@/lib/domain/chips';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectHomeChips } from '@/lib/store/selectors';

import { ChipGrid, ChipTile } from './ChipTile';
import { useChipLabel } from './useChipLabel';

export function RepeatChips() {
  const { t } = useTranslation();
  const { favorites, learned } = useAppSelector(selectHomeChips);
  const chips: RepeatChip[] = [...favorites, ...learned];
  const labelOf = useChipLabel(chips);
  const { record, dialog } = useOneTapRecord();
  if (chips.length === 0) return null;

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text variant="labelLarge" color="muted" maxFontSizeMultiplier={1.4} style={layout.fill}>
          {t('chips.homeTitle')}
        </Text>
        <TextLink
          testID="chips-edit"
          label={t('common.edit')}
          onPress={() => router.navigate('/chips')}
        />
      </View>
      <ChipGrid>
        {chips.map((chip) => (
          <ChipTile
            key={chipKey(chip)}
            testID="repeat-chip"
            amountYen={chip.amountYen}
            categoryId={chip.categoryId}
            label={labelOf(chip)}
            pinned={chip.id !== undefined}
            aria-label={t('chips.record', {
              text: `${formatYen(chip.amountYen)} ${labelOf(chip)}`,
            })}
            accessibilityActions={[{ name: 'adjust', label: t('chips.adjust') }]}
            onAccessibilityAction={() => openChip(chip, 'like')}
            onLongPress={() => openChip(chip, 'like')}
            onPress={() => record(chip)}
          />
        ))}
      </ChipGrid>
      {dialog}
    </View>
  );
}
