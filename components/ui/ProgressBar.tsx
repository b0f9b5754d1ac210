import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/lib/theme/usePalette';

type Props = { percent: number; color?: string; trackColor?: string };

/** Decorative: the percentage is always given in words beside it. */
export function ProgressBar({ percent, color, trackColor }: Props) {
  const { money, line } = usePalette();
  const tint = color ?? money;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor ?? line }]}>
      <LinearGradient
        colors={[`${tint}B3`, tint]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.track, { width: `${percent}%`, minWidth: percent ? 8 : 0 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4, overflow: 'hidden' } });
