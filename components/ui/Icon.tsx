import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { faint } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const FontLoaded = createContext(false);

/** Loads the icon font once. Until then icons hold their place, blank. */
export function IconFont({ children }: { children: ReactNode }) {
  const [loaded] = useFonts(MaterialCommunityIcons.font);
  return <FontLoaded value={loaded}>{children}</FontLoaded>;
}

type Props = { name: IconName; size?: number; color?: string };

/** One glyph in one element: the library's component is three, each of which loads the font. */
export function Icon({ name, size = 22, color }: Props) {
  const { muted } = usePalette();
  const glyph = use(FontLoaded)
    ? String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))
    : '';
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { width: size, height: size, fontSize: size, lineHeight: size, color: color ?? muted },
      ]}
    >
      {glyph}
    </Text>
  );
}

export function IconDisc({ name, size = 40, color }: Props) {
  const { accent } = usePalette();
  const ink = color ?? accent;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: faint(ink) }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    includeFontPadding: false,
    userSelect: 'none',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
