import { usePathname } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDialogOpen } from '@/components/ui/DialogHost';
import { useAppSelector } from '@/hooks/store';
import { FAB_CLEARANCE, GAP, TAB_BAR_HEIGHT } from '@/lib/theme/tokens';

import { ToastCard } from './ToastCard';

const MOST_IN_VIEW = 3;
const SHORT_SCREEN = 640;
const FLOATING_BUTTON_PAGES = ['/', '/history', '/goals'];

export function ToastHost() {
  const toasts = useAppSelector((state) => state.session.toasts);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const barHeight = insets.bottom + TAB_BAR_HEIGHT;
  // On a short Home, Undo would appear over the repeat chip that was just tapped.
  const atTop = useWindowDimensions().height < SHORT_SCREEN && pathname === '/';
  const isCovered = useIsDialogOpen() || pathname === '/record' || pathname === '/share';
  const bottom = barHeight + (FLOATING_BUTTON_PAGES.includes(pathname) ? FAB_CLEARANCE - 4 : 24);
  return (
    <View aria-live="polite" style={[styles.host, atTop ? { top: insets.top + 4 } : { bottom }]}>
      {toasts.map((toast, index) => (
        <ToastCard
          key={toast.id}
          toast={toast}
          inView={!isCovered && index >= toasts.length - MOST_IN_VIEW}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GAP, right: GAP, gap: 6, pointerEvents: 'box-none' },
});
