import { StyleSheet, useWindowDimensions, type TextProps } from 'react-native';

import { Text, type TextColor } from './Text';

type Props = Omit<TextProps, 'children'> & {
  children: string;
  size: number;
  width: number;
  color?: TextColor;
};

// Wide enough for the bold digits of every system font, in ems.
const DIGIT = 0.66;
const COMMA = 0.36;

/** An amount on one line. It grows with the text size, but shrinks to `width` rather than be cut. */
export function AmountText({ children, size, width, color = 'money', style, ...rest }: Props) {
  const { fontScale } = useWindowDimensions();
  const commas = children.split(',').length - 1;
  const ems = (children.length - commas) * DIGIT + commas * COMMA;
  const fontSize = Math.floor(
    Math.min(size * Math.min(fontScale, size > 24 ? 1.3 : 2), width / ems),
  );
  return (
    <Text
      {...rest}
      color={color}
      allowFontScaling={false}
      style={[styles.figure, { fontSize }, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
