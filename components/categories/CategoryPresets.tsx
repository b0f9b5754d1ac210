import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import type { IconKey } from '@/lib/domain/appearance';
import { missingPresets } from '@/lib/domain/categoryPresets';
import { presetNames } from '@/lib/i18n/builtInNames';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectIsPro } from '@/lib/store/selectors';

type Props = { onSelect: (preset: { name: string; iconKey: IconKey }) => void };

/** Ready-made categories that the user does not have yet. */
export function CategoryPresets({ onSelect }: Props) {
  const { t } = useTranslation();
  const presets = missingPresets(useAppSelector(selectCategories), presetNames);
  const isPro = useAppSelector(selectIsPro);
  if (presets.length === 0) return null;

  return (
    <View style={styles.presets}>
      <Text variant="bodySmall" color="muted">
        {t('categories.presets')}
      </Text>
      <View style={layout.wrap}>
        {presets.map(({ id, iconKey }) => {
          const name = t(`presets.${id}`);
          return (
            <Chip
              key={id}
              testID={`preset-${id}`}
              icon={isPro ? iconKey : undefined}
              label={name}
              onPress={() => onSelect({ name, iconKey })}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ presets: { paddingTop: 6 } });
