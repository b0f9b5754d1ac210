import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';
import { usePalette } from '@/lib/theme/usePalette';

import { AmountText } from './AmountText';
import { layout } from './layout';
import { Text, type TextColor } from './Text';

type Props = {
  caption: string;
  figure: string;
  testID?: string;
  color?: TextColor;
  unit?: string;
  /** Drawn over the figure, which keeps its place and is still what a screen reader says. */
  cover?: ReactNode;
  children?: ReactNode;
};

export const HERO_SIZE = 36;
const UNIT_WIDTH = 80;

/** A page's one large, unboxed figure. */
export function HeroAmount({ caption, figure, testID, color, unit, cover, children }: Props) {
  const width = useColumnWidth();
  const { page } = usePalette();
  return (
    <View accessible style={layout.center}>
      <Text variant="labelLarge" color="muted" centered maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
      <View style={styles.line}>
        <AmountText
          testID={testID}
          size={HERO_SIZE}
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
        {cover && (
          <View aria-hidden style={[styles.cover, { backgroundColor: page }]}>
            {cover}
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
  },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center' },
});
