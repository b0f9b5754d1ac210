import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PadKey } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { tapHaptic } from '@/lib/platform/haptics';
import { themedStyles } from '@/lib/theme/themedStyles';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'] as const;

export const NumberPad = memo(function NumberPad({ onKey }: { onKey: (key: PadKey) => void }) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const fills = useFills();
  const height = Math.round(
    Math.min(Math.max(useWindowDimensions().height * 0.068, MIN_TOUCH_SIZE), 58),
  );

  function press(key: PadKey) {
    tapHaptic();
    onKey(key);
  }

  return (
    <View style={styles.pad}>
      {DIGITS.map((key) => (
        <Touchable
          key={key}
          testID={`pad-${key}`}
          tapMode="every"
          onPress={() => press(key)}
          style={[styles.key, fills.digit, { height }]}
        >
          <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={styles.digit}>
            {key}
          </Text>
        </Touchable>
      ))}
      <Touchable
        testID="pad-delete"
        tapMode="every"
        aria-label={t('record.deleteDigit')}
        accessibilityActions={[{ name: 'clear', label: t('record.clear') }]}
        onAccessibilityAction={() => press('clear')}
        onPress={() => press('delete')}
        onLongPress={() => press('clear')}
        style={[styles.key, { height }]}
      >
        <Icon name="backspace-outline" size={24} color={text} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 4 },
  key: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', borderRadius: 20 },
  digit: { fontWeight: '500', userSelect: 'none' },
});

const useFills = themedStyles(({ subtle }) => ({ digit: { backgroundColor: subtle } }));
