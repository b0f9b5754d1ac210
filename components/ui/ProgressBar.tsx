import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION_MS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { percent: number; color?: string; trackColor?: string };

/** Decorative: the percentage is always given in words beside it. Paper's bar cannot take a gradient. */
export function ProgressBar({ percent, color, trackColor }: Props) {
  const { money, line } = usePalette();
  const tint = color ?? money;
  const transitionDuration = useReducedMotion() ? 0 : MOTION_MS;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor ?? line }]}>
      <Animated.View
        style={{
          width: `${percent}%`,
          minWidth: percent ? 8 : 0,
          transitionProperty: 'width',
          transitionDuration,
        }}
      >
        <LinearGradient
          colors={[`${tint}B3`, tint]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4, overflow: 'hidden' } });
