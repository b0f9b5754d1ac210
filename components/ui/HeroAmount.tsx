import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';

import { AmountText } from './AmountText';
import { layout } from './layout';
import { Text, type TextColor } from './Text';

type Props = {
  caption: string;
  figure: string;
  testID?: string;
  color?: TextColor;
  unit?: string;
  children?: ReactNode;
};

const UNIT_WIDTH = 80;

/** A page's one large, unboxed figure. */
export function HeroAmount({ caption, figure, testID, color, unit, children }: Props) {
  const width = useColumnWidth();
  return (
    <View accessible style={layout.centre}>
      <Text variant="labelLarge" color="muted" centered maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
      <View style={styles.line}>
        <AmountText
          testID={testID}
          size={36}
          width={unit ? width - UNIT_WIDTH : width}
          color={color}
        >
          {figure}
        </AmountText>
        {unit && (
          <Text variant="titleSmall" color="muted" maxFontSizeMultiplier={1.2}>
            {unit}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
