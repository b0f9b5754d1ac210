import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelect } from '@/hooks/useStore';
import { FAB_CLEARANCE, GAP, TAB_BAR_HEIGHT } from '@/lib/theme/tokens';

import { ToastCard } from './ToastCard';

const MOST_IN_VIEW = 3;
const SHORT_SCREEN = 640;
const DOUBLE_TAP_MS = 350;
const FLOATING_BUTTON_PAGES = ['/', '/history', '/goals'];

/** A sheet's Save sits over the tab bar, where the second half of a double tap would land. */
function TapShield({ sheetOpen, height }: { sheetOpen: boolean; height: number }) {
  const [armed, setArmed] = useState(false);
  if (sheetOpen && !armed) setArmed(true);
  useEffect(() => {
    if (sheetOpen) return;
    const timer = setTimeout(() => setArmed(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [sheetOpen]);
  return armed && !sheetOpen ? (
    <View collapsable={false} style={[styles.shield, { height }]} />
  ) : null;
}

export function ToastHost() {
  const toasts = useSelect((state) => state.session.toasts);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const barHeight = insets.bottom + TAB_BAR_HEIGHT;
  // On a short Home, Undo would appear over the repeat chip that was just tapped.
  const atTop = useWindowDimensions().height < SHORT_SCREEN && pathname === '/';
  const sheetOpen = pathname === '/record' || pathname === '/share';
  const bottom = barHeight + (FLOATING_BUTTON_PAGES.includes(pathname) ? FAB_CLEARANCE - 4 : 24);
  return (
    <>
      <TapShield sheetOpen={sheetOpen} height={barHeight + 8} />
      <View aria-live="polite" style={[styles.host, atTop ? { top: insets.top + 4 } : { bottom }]}>
        {toasts.map((toast, index) => (
          <ToastCard
            key={toast.id}
            toast={toast}
            inView={!sheetOpen && index >= toasts.length - MOST_IN_VIEW}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GAP, right: GAP, gap: 6, pointerEvents: 'box-none' },
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
