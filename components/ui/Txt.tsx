import { StyleSheet, Text, type TextProps } from 'react-native';

import { themedStyles } from '@/lib/theme/themedStyles';
import { TYPE } from '@/lib/theme/tokens';

const INKS = ['text', 'muted', 'money', 'danger', 'accent', 'onControl', 'page'] as const;
export type Ink = (typeof INKS)[number];

type Props = TextProps & { kind?: keyof typeof TYPE; ink?: Ink; centred?: boolean };

export function Txt({ kind = 'body', ink = 'text', centred, style, ...rest }: Props) {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[styles[kind], inks[ink], centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

const useInks = themedStyles((palette) =>
  Object.fromEntries(INKS.map((ink) => [ink, { color: palette[ink] }])),
);
