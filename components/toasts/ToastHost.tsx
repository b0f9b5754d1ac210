import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsDialogOpen } from '@/components/ui/DialogHost';
import { useAppSelector } from '@/hooks/store';
import { useIsForeground } from '@/hooks/useIsForeground';
import { selectHomeChips, selectToasts } from '@/lib/store/selectors';
import { FAB_CLEARANCE, GAP, TAB_BAR_HEIGHT } from '@/lib/theme/tokens';

import { ToastCard } from './ToastCard';
import { ToastLifetime } from './ToastLifetime';

const MOST_IN_VIEW = 3;
const SHORT_SCREEN = 640;
const FLOATING_BUTTON_PAGES = ['/', '/history', '/goals'];

/** iOS presents a page that opens over a sheet above the root, and so above the toasts. */
const Overlay = ({ children }: { children: ReactNode }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );

export function ToastHost() {
  const toasts = useAppSelector(selectToasts);
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const insets = useSafeAreaInsets();
  const [focusedId, setFocusedId] = useState<number | null>(null);
  // On a short Home, Undo would appear over the repeat chip that was just tapped.
  const hasChips = useAppSelector(
    (state) => Object.values(selectHomeChips(state)).flat().length > 0,
  );
  const atTop = useWindowDimensions().height < SHORT_SCREEN && pathname === '/' && hasChips;
  const isCovered = useIsDialogOpen() || pathname === '/record' || pathname === '/share';
  const bottom =
    insets.bottom +
    TAB_BAR_HEIGHT +
    (FLOATING_BUTTON_PAGES.includes(pathname) ? FAB_CLEARANCE - 4 : 24);
  const inView = isCovered ? [] : toasts.slice(-MOST_IN_VIEW);

  const stack = (
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.host, atTop ? { top: insets.top + 4 } : { bottom }]}
    >
      {inView.map((toast) => (
        <ToastCard
          key={toast.id}
          toast={toast}
          isNewest={toast === inView.at(-1)}
          onFocusChange={(has) => setFocusedId(has ? toast.id : null)}
        />
      ))}
    </View>
  );

  return (
    <>
      {toasts.map((toast) => (
        <ToastLifetime
          key={toast.id}
          toast={toast}
          isRunning={isForeground && inView.includes(toast) && toast.id !== focusedId}
        />
      ))}
      {/* An overlay is topmost only when it is added, so a phone adds one for each page. */}
      {Platform.OS === 'ios'
        ? inView.length > 0 && <Overlay key={pathname}>{stack}</Overlay>
        : stack}
    </>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GAP, right: GAP, gap: 6, pointerEvents: 'box-none' },
});
