import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';

type Props = { onDelete: () => Promise<unknown>; children: ReactNode };

const TRIGGER_DISTANCE = 96;

/** Swiping left far enough, then letting go, deletes at once. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const { danger, page, card } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);

  // A list reuses the row for another record, and a deletion can fail.
  function reset() {
    swipeable.current?.reset();
    setSwiping(false);
  }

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
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={() => void onDelete().then(reset)}
      onSwipeableClose={() => setSwiping(false)}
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
