import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { TYPOGRAPHY } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

export type TextColor = 'text' | 'muted' | 'money' | 'danger' | 'accent' | 'onControl' | 'page';

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: TextColor;
  centered?: boolean;
};

/** Paper's text in one of the palette's colours. */
export function Text({
  variant = 'bodyMedium',
  color = 'text',
  centered,
  style,
  children,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[{ color: palette[color] }, centered && styles.centered, style]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
