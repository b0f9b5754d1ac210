import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';

import { Figure } from './Figure';
import { layout } from './layout';
import { Txt, type Ink } from './Txt';

type Props = {
  caption: string;
  figure: string;
  testID?: string;
  ink?: Ink;
  unit?: string;
  children?: ReactNode;
};

const UNIT_WIDTH = 80;

/** A page's one large, unboxed figure. */
export function Hero({ caption, figure, testID, ink, unit, children }: Props) {
  const width = useColumnWidth();
  return (
    <View accessible style={layout.centre}>
      <Txt kind="label" ink="muted" centred maxFontSizeMultiplier={1.4}>
        {caption}
      </Txt>
      <View style={styles.line}>
        <Figure testID={testID} size={36} width={unit ? width - UNIT_WIDTH : width} ink={ink}>
          {figure}
        </Figure>
        {unit && (
          <Txt kind="strong" ink="muted" maxFontSizeMultiplier={1.2}>
            {unit}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
