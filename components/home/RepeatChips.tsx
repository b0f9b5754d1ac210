import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { openRecordLike } from '@/hooks/navigation';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useOneTapRecord } from '@/hooks/useOneTapRecord';
import { useRepeats } from '@/hooks/useRepeats';
import { repeatKey } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const CHIP_SPACE = 8;

export function RepeatChips() {
  const { t } = useWords();
  const { card, line } = usePalette();
  const lookOf = useCategoryLooks();
  const repeats = useRepeats();
  const record = useOneTapRecord();
  const width = Math.floor((useColumnWidth() - CHIP_SPACE) / 2);
  const discSize = width < 160 ? 22 : 32;
  if (repeats.length === 0) return null;

  return (
    <View style={layout.stack}>
      <Txt kind="label" ink="muted" maxFontSizeMultiplier={1.4}>
        {t('home.repeatTitle')}
      </Txt>
      <View style={styles.grid}>
        {repeats.map((skip) => {
          const { name, icon, color } = lookOf(skip.categoryId);
          const amount = formatYen(skip.amountYen);
          return (
            <Tap
              key={repeatKey(skip)}
              testID="repeat-chip"
              aria-label={t('home.repeat', {
                amount,
                what: skip.note ? `${skip.note}, ${name}` : name,
              })}
              accessibilityActions={[{ name: 'adjust', label: t('home.repeatAdjust') }]}
              onAccessibilityAction={() => openRecordLike(skip)}
              onLongPress={() => openRecordLike(skip)}
              onPress={() => record(skip)}
              style={[styles.chip, { width, backgroundColor: card, borderColor: line }]}
            >
              <IconDisc name={icon} color={color} size={discSize} />
              <View style={layout.fill}>
                <Figure size={16} width={width - discSize - 26} ink="text">
                  {amount}
                </Figure>
                <Txt kind="detail" ink="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                  {skip.note ?? name}
                </Txt>
              </View>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_SPACE },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderRadius: RADIUS,
    borderWidth: 1,
    userSelect: 'none',
  },
});
