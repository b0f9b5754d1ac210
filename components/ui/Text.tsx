import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { themedStyles } from '@/lib/theme/themedStyles';
import { TYPOGRAPHY } from '@/lib/theme/tokens';

const COLORS = ['text', 'muted', 'money', 'danger', 'accent', 'onControl', 'page'] as const;
export type TextColor = (typeof COLORS)[number];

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
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[colors[color], centered && styles.centered, style]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

const useColors = themedStyles((palette) =>
  Object.fromEntries(COLORS.map((color) => [color, { color: palette[color] }])),
);
