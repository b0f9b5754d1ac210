import { StyleSheet, View } from 'react-native';

import { COLOR_KEYS, type ColorKey } from '@/lib/domain/appearance';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { selected: ColorKey; onSelect: (key: ColorKey) => void };

export function ColorPicker({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const { dark, card } = usePalette();
  return (
    <View style={layout.inset}>
      <Text variant="bodySmall" color="muted">
        {t('common.colour')}
      </Text>
      <View role="radiogroup" aria-label={t('common.colour')} style={styles.grid}>
        {COLOR_KEYS.map((key) => (
          <Touchable
            key={key}
            role="radio"
            aria-checked={key === selected}
            aria-label={t(`colours.${key}`)}
            testID={`colour-${key}`}
            onPress={() => onSelect(key)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: categoryColor(key, dark) }]}>
              {key === selected && <Icon name="check" color={card} />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '20%', alignItems: 'center' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
