import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';

type Props = { itemKey: string; onDelete: () => Promise<unknown>; children: ReactNode };

const TRIGGER_DISTANCE = 96;

/** Swiping left far enough, then letting go, deletes at once. */
export function SwipeToDelete({ itemKey, onDelete, children }: Props) {
  const { danger, page, card } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  // A list reuses the row for other items, which must not inherit a swipe.
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const swiping = swipedKey === itemKey;
  useLayoutEffect(() => (swiping ? swipeable.current?.reset : undefined), [swiping]);

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={TRIGGER_DISTANCE}
      renderRightActions={() => (
        <View style={[styles.behind, swiping && { backgroundColor: danger }]}>
          {swiping && <Icon name="trash-can-outline" color={page} />}
        </View>
      )}
      childrenContainerStyle={{ backgroundColor: card }}
      onSwipeableOpenStartDrag={() => setSwipedKey(itemKey)}
      onSwipeableWillOpen={() => void onDelete().then(() => setSwipedKey(null))}
      onSwipeableClose={() => setSwipedKey(null)}
    >
      {children}
      {/* A browser ends a drag with a click, which the row must not take for a tap. */}
      {swiping && <View style={StyleSheet.absoluteFill} />}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 24 },
});
