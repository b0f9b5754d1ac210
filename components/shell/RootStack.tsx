import { Stack, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/toasts/ToastHost';
import { DialogHost } from '@/components/ui/DialogHost';
import { openBlankRecord } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/store';
import { useLifecycle } from '@/hooks/useLifecycle';
import { selectSettings } from '@/lib/store/selectors';

const SHEET = {
  presentation: 'transparentModal',
  // The sheet slides by itself, and iOS ignores the duration of a modal's own animation.
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack() {
  useLifecycle();

  return (
    <GestureHandlerRootView>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <DialogHost>{children}</DialogHost>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="record" options={SHEET} />
        <Stack.Screen name="share" options={SHEET} />
      </Stack>
      <ToastHost />
      <OpenOnPad />
    </GestureHandlerRootView>
  );
}

/** With the setting on, a launch goes to the pad, unless a link says where to go. */
function OpenOnPad() {
  const store = useAppStore();
  const pathname = usePathname();
  const onLaunch = useEffectEvent(() => {
    if (pathname === '/' && selectSettings(store.getState()).openOnPad) openBlankRecord();
  });
  useEffect(() => onLaunch(), []);
  return null;
}
