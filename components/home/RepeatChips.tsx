import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openRecordLike } from '@/hooks/navigation';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useOneTapRecord } from '@/hooks/useOneTapRecord';
import { useRepeats } from '@/hooks/useRepeats';
import { repeatKey } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const CHIP_SPACE = 8;

export function RepeatChips() {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  const getCategoryDisplay = useCategoryDisplay();
  const repeats = useRepeats();
  const record = useOneTapRecord();
  const width = Math.floor((useColumnWidth() - CHIP_SPACE) / 2);
  const discSize = width < 160 ? 22 : 32;
  if (repeats.length === 0) return null;

  return (
    <View style={layout.stack}>
      <Text variant="labelLarge" color="muted" maxFontSizeMultiplier={1.4}>
        {t('home.repeatTitle')}
      </Text>
      <View style={styles.grid}>
        {repeats.map((skip) => {
          const { name, icon, color } = getCategoryDisplay(skip.categoryId);
          const amount = formatYen(skip.amountYen);
          return (
            <Touchable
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
              <IconAvatar name={icon} color={color} size={discSize} />
              <View style={layout.fill}>
                <AmountText size={16} width={width - discSize - 26} color="text">
                  {amount}
                </AmountText>
                <Text
                  variant="bodySmall"
                  color="muted"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.3}
                >
                  {skip.note ?? name}
                </Text>
              </View>
            </Touchable>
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
