import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPreload } from '@/components/record/SheetPreload';
import { DialogHost } from '@/components/ui/DialogHost';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useLifecycle } from '@/hooks/useLifecycle';

import { ToastHost } from './ToastHost';

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 120,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack() {
  useLifecycle();
  const hasPainted = useHasPainted();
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
      {hasPainted && <SheetPreload />}
    </GestureHandlerRootView>
  );
}
