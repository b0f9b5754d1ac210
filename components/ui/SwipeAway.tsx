import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';

type Props = {
  onSwiped: () => void;
  /** A browser ends a drag with a click, which the row must not take for a tap. */
  children: (isSwiping: () => boolean) => ReactNode;
};

const TRIGGER_DISTANCE = 96;

/** Swiping left far enough, then letting go, acts at once. */
export function SwipeAway({ onSwiped, children }: Props) {
  const { danger, page, card } = usePalette();
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const revealed = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, finished) => {
      if (finished && translationX < -TRIGGER_DISTANCE) onSwiped();
      offset.set(withTiming(0));
    });

  return (
    <View>
      <Animated.View style={[styles.behind, { backgroundColor: danger }, revealed]}>
        <Icon name="trash-can-outline" color={page} />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: card }, sliding]}>
          {children(() => offset.get() < 0)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
  },
});
