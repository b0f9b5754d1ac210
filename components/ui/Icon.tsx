import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { faint } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 22, color }: Props) {
  const { muted } = usePalette();
  // The box holds its place until the font has loaded.
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? muted} />
    </View>
  );
}

export function IconDisc({ name, size = 40, color }: Props) {
  const { accent } = usePalette();
  const ink = color ?? accent;
  return (
    <View
      style={[
        styles.centre,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: faint(ink) },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
