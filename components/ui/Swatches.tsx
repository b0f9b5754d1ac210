import { StyleSheet, View } from 'react-native';

import { COLOR_KEYS, type ColorKey } from '@/lib/domain/appearance';
import { useWords } from '@/lib/i18n/useWords';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

type Props = { chosen: ColorKey; onChoose: (key: ColorKey) => void };

export function Swatches({ chosen, onChoose }: Props) {
  const { t } = useWords();
  const { dark, card } = usePalette();
  return (
    <View style={layout.inset}>
      <Txt kind="detail" ink="muted">
        {t('common.colour')}
      </Txt>
      <View role="radiogroup" aria-label={t('common.colour')} style={styles.grid}>
        {COLOR_KEYS.map((key) => (
          <Tap
            key={key}
            role="radio"
            aria-checked={key === chosen}
            aria-label={t(`colours.${key}`)}
            testID={`colour-${key}`}
            onPress={() => onChoose(key)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: categoryColor(key, dark) }]}>
              {key === chosen && <Icon name="check" color={card} />}
            </View>
          </Tap>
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
