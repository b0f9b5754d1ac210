import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PadKey } from '@/lib/domain/pad';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { tapHaptic } from '@/lib/platform/haptics';
import { themedStyles } from '@/lib/theme/themedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'] as const;
const OPERATORS = ['minus', 'plus'] as const;

export const NumberPad = memo(function NumberPad({ onKey }: { onKey: (key: PadKey) => void }) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const fills = useFills();
  const height = Math.round(
    Math.min(Math.max(useWindowDimensions().height * 0.066, MIN_TOUCH_SIZE), 56),
  );

  function press(key: PadKey) {
    tapHaptic();
    onKey(key);
  }
  const keyProps = (key: PadKey) => ({
    testID: `pad-${key}`,
    tapMode: 'every' as const,
    onPress: () => press(key),
  });

  return (
    <View style={styles.pad}>
      <View style={styles.digits}>
        {DIGITS.map((key) => (
          <Touchable key={key} {...keyProps(key)} style={[styles.key, fills.digit, { height }]}>
            <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {key}
            </Text>
          </Touchable>
        ))}
        <Touchable
          {...keyProps('delete')}
          aria-label={t('record.deleteDigit')}
          accessibilityActions={[{ name: 'clear', label: t('record.clear') }]}
          onAccessibilityAction={() => press('clear')}
          onLongPress={() => press('clear')}
          style={[styles.key, { height }]}
        >
          <Icon name="backspace-outline" size={24} color={text} />
        </Touchable>
      </View>
      <View style={styles.operators}>
        {OPERATORS.map((key) => (
          <Touchable
            key={key}
            {...keyProps(key)}
            aria-label={t(`record.${key}`)}
            style={[styles.operator, fills.operator]}
          >
            <Icon name={key} color={text} />
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: 4 },
  digits: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  key: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', borderRadius: RADIUS },
  digit: { fontWeight: '500', userSelect: 'none' },
  operators: { width: 52, gap: 4 },
  operator: { flex: 1, alignItems: 'center', borderRadius: RADIUS, borderWidth: 1 },
});

const useFills = themedStyles(({ subtle, line }) => ({
  digit: { backgroundColor: subtle },
  operator: { borderColor: line },
}));
