import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

export type Ink = 'text' | 'muted' | 'money' | 'danger' | 'accent' | 'onControl' | 'page';

type Props = TextProps & { kind?: keyof typeof TYPE; ink?: Ink; centred?: boolean };

export function Txt({ kind = 'body', ink = 'text', centred, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[styles[kind], { color: palette[ink] }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });
