import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';
import { usePalette } from '@/lib/theme/usePalette';

import { Card } from './Card';
import { Figure } from './Figure';
import { Txt, type Ink } from './Txt';

type Part = { label: string; figure: string; testID?: string; ink?: Ink };

/** A pill split into equal figures. */
export function SplitFigures({ parts }: { parts: Part[] }) {
  const { line } = usePalette();
  const width = useColumnWidth() / parts.length - 12;
  return (
    <Card style={styles.pill}>
      {parts.map(({ label, figure, testID, ink = 'text' }, index) => (
        <View
          key={label}
          accessible
          style={[styles.part, index > 0 && { borderLeftWidth: 1, borderColor: line }]}
        >
          <Txt kind="detail" ink="muted" centred maxFontSizeMultiplier={1.4}>
            {label}
          </Txt>
          <Figure testID={testID} size={17} width={width} ink={ink}>
            {figure}
          </Figure>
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
