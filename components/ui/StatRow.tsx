import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';
import { usePalette } from '@/lib/theme/usePalette';

import { AmountText } from './AmountText';
import { Card } from './Card';
import { Text, type TextColor } from './Text';

type Part = { label: string; figure: string; testID?: string; color?: TextColor };

/** A pill split into equal figures. */
export function StatRow({ parts }: { parts: Part[] }) {
  const { line } = usePalette();
  const width = useColumnWidth() / parts.length - 12;
  return (
    <Card style={styles.pill}>
      {parts.map(({ label, figure, testID, color = 'text' }, index) => (
        <View
          key={label}
          accessible
          style={[styles.part, index > 0 && { borderLeftWidth: 1, borderColor: line }]}
        >
          <Text variant="bodySmall" color="muted" centered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <AmountText testID={testID} size={17} width={width} color={color}>
            {figure}
          </AmountText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', paddingVertical: 10 },
  part: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 4,
  },
});
