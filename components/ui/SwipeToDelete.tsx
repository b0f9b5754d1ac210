import { useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { layout } from './layout';

type Props = { onDelete: () => void; style: StyleProp<ViewStyle>; children: ReactNode };

const START_DISTANCE = 10;
const TRIGGER_DISTANCE = 96;

/**
 * Swiping left far enough, then letting go, acts at once.
 * It uses the built-in responder: gesture-handler's swipeable nearly doubles the time a list takes to open.
 */
export function SwipeToDelete({ onDelete, style, children }: Props) {
  const { danger, page, card } = usePalette();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const slideBack = () =>
    Animated.timing(offset, {
      toValue: 0,
      duration: 150,
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => setSwiping(false));

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      dx < -START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => setSwiping(true),
    onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(dx, 0)),
    onPanResponderTerminate: slideBack,
    onPanResponderRelease: (_, { dx }) => {
      if (dx < -TRIGGER_DISTANCE) {
        // The list reuses this row for another record, which must not be seen sliding back.
        offset.setValue(0);
        onDelete();
      }
      slideBack();
    },
  });

  return (
    <View {...panHandlers} style={[layout.dragsSideways, style]}>
      {swiping && (
        <View style={[styles.behind, { backgroundColor: danger }]}>
          <Icon name="trash-can-outline" color={page} />
        </View>
      )}
      <Animated.View style={{ backgroundColor: card, transform: [{ translateX: offset }] }}>
        {children}
      </Animated.View>
      {/* A browser ends a drag with a click, which the row must not take for a tap. */}
      {swiping && <View style={StyleSheet.absoluteFill} />}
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
