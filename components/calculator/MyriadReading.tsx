import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { myriadReading } from '@/lib/i18n/yenText';

/** A result as Japanese readers say it, in 万 and 億. It keeps its line when there is none. */
export function MyriadReading({ yen }: { yen: number }) {
  const { language } = useTranslation();
  if (language !== 'ja') return null;
  return (
    <Text
      testID="calc-reading"
      variant="bodySmall"
      color="muted"
      maxFontSizeMultiplier={1.2}
      style={styles.reading}
    >
      {myriadReading(yen)}
    </Text>
  );
}

const styles = StyleSheet.create({ reading: { minHeight: 19, marginTop: -4 } });
