import { Stack, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/toasts/ToastHost';
import { DialogHost } from '@/components/ui/DialogHost';
import { openBlankRecord } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/store';
import { useLifecycle } from '@/hooks/useLifecycle';
import { refileFirstHistoryEntry } from '@/lib/platform/firstHistoryEntry';
import { selectSettings } from '@/lib/store/selectors';

import { Scene } from './Scene';

const SHEET = {
  presentation: 'transparentModal',
  // The sheet slides by itself, and iOS ignores the duration of a modal's own animation.
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const SHEET_ROUTES = ['record', 'share'];

// In a browser the router takes a covered page out of layout, unless the one over it is transparent.
// A virtual list there would measure every row as empty, and mount them all.
const PAGE = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : undefined,
} as const;

export function RootStack() {
  useLifecycle();
  useEffect(() => refileFirstHistoryEntry(), []);

  return (
    <GestureHandlerRootView>
      <Stack
        screenOptions={PAGE}
        screenLayout={({ children, navigation, route }) => {
          const { routes } = navigation.getState();
          const above = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
          return (
            <Scene isHidden={above.some(({ name }) => !SHEET_ROUTES.includes(name))}>
              <DialogHost>{children}</DialogHost>
            </Scene>
          );
        }}
      >
        <Stack.Screen name="(tabs)" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET} />
        ))}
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
