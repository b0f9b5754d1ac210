import { createContext, use, useLayoutEffect, useReducer, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { Inert } from './Inert';
import { layout } from './layout';

const OpenCountContext = createContext(0);
const CountChangeContext = createContext<((by: number) => void) | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [count, changeCount] = useReducer((old: number, by: number) => old + by, 0);
  return (
    <CountChangeContext value={changeCount}>
      <OpenCountContext value={count}>{children}</OpenCountContext>
    </CountChangeContext>
  );
}

export const useIsDialogOpen = (): boolean => use(OpenCountContext) > 0;

export function useCountedAsOpen() {
  const changeCount = use(CountChangeContext);
  useLayoutEffect(() => {
    changeCount?.(1);
    return () => changeCount?.(-1);
  }, [changeCount]);
}

/**
 * Where a screen's dialogs are drawn. Each screen has its own, as iOS presents a sheet's route
 * above the root. While a dialog is open, keyboards and screen readers cannot reach the screen.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const isCovered = useIsDialogOpen();
  return (
    <Portal.Host>
      <Inert when={isCovered} aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        {children}
      </Inert>
    </Portal.Host>
  );
}
