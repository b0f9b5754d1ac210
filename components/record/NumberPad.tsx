import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { PadKey } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { tick } from '@/lib/platform/haptics';
import { themedStyles } from '@/lib/theme/themedStyles';
import { TOUCH } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'] as const;

export const NumberPad = memo(function NumberPad({ onKey }: { onKey: (key: PadKey) => void }) {
  const { t } = useWords();
  const { text } = usePalette();
  const fills = useFills();
  const height = Math.round(Math.min(Math.max(useWindowDimensions().height * 0.068, TOUCH), 58));

  function press(key: PadKey) {
    tick();
    onKey(key);
  }

  return (
    <View style={styles.pad}>
      {DIGITS.map((key) => (
        <Tap
          key={key}
          testID={`pad-${key}`}
          onPress={() => press(key)}
          style={[styles.key, fills.digit, { height }]}
        >
          <Txt kind="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
            {key}
          </Txt>
        </Tap>
      ))}
      <Tap
        testID="pad-delete"
        aria-label={t('record.deleteDigit')}
        accessibilityActions={[{ name: 'clear', label: t('record.clear') }]}
        onAccessibilityAction={() => press('clear')}
        onPress={() => press('delete')}
        onLongPress={() => press('clear')}
        style={[styles.key, { height }]}
      >
        <Icon name="backspace-outline" size={24} color={text} />
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 4 },
  key: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', borderRadius: 20 },
  digit: { fontWeight: '500', userSelect: 'none' },
});

const useFills = themedStyles(({ wash }) => ({ digit: { backgroundColor: wash } }));
