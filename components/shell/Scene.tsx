import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';

import { Inert } from '@/components/ui/Inert';
import { layout } from '@/components/ui/layout';
import { useAppStore } from '@/hooks/store';
import type { RootState } from '@/lib/store/types';

/** The same store, whose subscribers can be made to wait and then told once. */
function pausable(store: Store<RootState>) {
  const missed = new Set<() => void>();
  let isPaused = false;
  return {
    store: {
      ...store,
      subscribe: (listener: () => void) =>
        store.subscribe(() => (isPaused ? missed.add(listener) : listener())),
    },
    setPaused(paused: boolean) {
      isPaused = paused;
      if (paused) return;
      missed.forEach((listener) => listener());
      missed.clear();
    },
  };
}

/** A hidden tab or a covered page stays mounted, but does no work until it is shown, and a keyboard cannot reach it. */
export function Scene({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  const appStore = useAppStore();
  const [{ store, setPaused }] = useState(() => pausable(appStore));
  useLayoutEffect(() => setPaused(isHidden), [setPaused, isHidden]);

  return (
    <Inert when={isHidden} style={[layout.fill, isHidden && styles.hidden]}>
      <Provider store={store}>{children}</Provider>
    </Inert>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
