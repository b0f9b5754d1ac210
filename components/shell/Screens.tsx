import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Rehearsal } from '@/components/record/Rehearsal';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useLifecycle } from '@/hooks/useLifecycle';

import { ToastHost } from './ToastHost';

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 120,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function Screens() {
  useLifecycle();
  const hasPainted = useHasPainted();
  return (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="record" options={SHEET} />
        <Stack.Screen name="share" options={SHEET} />
      </Stack>
      <ToastHost />
      {hasPainted && <Rehearsal />}
    </GestureHandlerRootView>
  );
}
