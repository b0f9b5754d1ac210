import { useEffect, useLayoutEffect, useReducer, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { usePanGestureContext } from 'react-native-actions-sheet/dist/src/context';
import { CloseRequestType } from 'react-native-actions-sheet/dist/src/types';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuardedPress } from '@/lib/platform/useGuardedPress';
import { GUTTER, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  label: string;
  /** Asks to leave without sliding away first, since the answer may be no. */
  guarded?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const KEYBOARD_EVENTS = ['keyboardWillShow', 'keyboardDidShow', 'keyboardDidChangeFrame'] as const;
const QUICK_SPRING = { mass: 1, stiffness: 3600, damping: 84, overshootClamping: true };
const DRAG_HEIGHT = 56;

function stopBubbling(event: GestureResponderEvent) {
  event.stopPropagation();
  return false;
}
const KEEP_FROM_SHEET = Platform.select({
  web: { onStartShouldSetResponder: stopBubbling, onMoveShouldSetResponder: stopBubbling },
});

/**
 * The library makes the whole sheet a pan that starts at five points, which would cancel a tap that
 * slides. This confines it to the top: by the gesture's hit area on phones, by bubbling in a browser.
 */
function DragsFromTop(props: ViewProps) {
  const { ref } = usePanGestureContext();
  useEffect(
    () => void (ref.current as PanGesture | undefined)?.hitSlop({ top: 0, height: DRAG_HEIGHT }),
    [ref],
  );

  return <View {...props} {...KEEP_FROM_SHEET} />;
}

/** A bottom sheet that fills a transparent route, and is open for as long as that route is. */
export function BottomSheet({ label, guarded = false, onClose, children }: Props) {
  const { card, line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<ActionSheetRef>(null);
  const pressBackdrop = useGuardedPress(() => (guarded ? onClose() : sheet.current?.hide()));
  // The library keeps the swipe handlers of its first render.
  const isGuarded = useRef(guarded);
  useEffect(() => {
    isGuarded.current = guarded;
  }, [guarded]);

  useLayoutEffect(() => sheet.current?.show(), []);

  // The library moves the sheet only on a new layout, so each change of keyboard has to cause one.
  const [keyboardChanges, noteKeyboardChange] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const listeners = KEYBOARD_EVENTS.map((event) =>
      Keyboard.addListener(event, noteKeyboardChange),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      isModal={false}
      // A phone slides it on the UI thread. A browser would do so on the thread that reads the pad.
      animated={Platform.OS !== 'web'}
      gestureEnabled
      disableElevation
      // Each is an animated view that a sheet of one height has no use for.
      drawUnderStatusBar={false}
      overdrawEnabled={false}
      CustomHeaderComponent={<View style={[styles.grip, { backgroundColor: line }]} />}
      useBottomSafeAreaPadding={false}
      initialTranslateFactor={0.6}
      defaultOverlayOpacity={0.45}
      openAnimationConfig={QUICK_SPRING}
      // Android's Back is left to the router: the library's own listener can outlive the sheet.
      closeOnPressBack={false}
      onRequestClose={(type) => {
        if (isGuarded.current && type !== CloseRequestType.BACK_PRESS) onClose();
        return !isGuarded.current;
      }}
      // The library's timer also fires after the route has gone, and must not close the next one.
      onClose={() => sheet.current && onClose()}
      backdropProps={{
        accessible: false,
        tabIndex: -1,
        'aria-hidden': true,
        onPress: pressBackdrop,
      }}
      testIDs={{ backdrop: 'sheet-backdrop' }}
      containerStyle={{ ...styles.sheet, backgroundColor: card }}
    >
      <DragsFromTop
        role="dialog"
        testID="sheet"
        aria-modal
        aria-label={label}
        // Without this the view is flattened away, and VoiceOver's escape gesture with it.
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: 8 + bottom + (keyboardChanges % 3) }]}
      >
        {children}
      </DragsFromTop>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  grip: { width: 36, height: 4, marginTop: 6, borderRadius: 2, alignSelf: 'center' },
  content: { flexShrink: 1, paddingHorizontal: GUTTER },
});
