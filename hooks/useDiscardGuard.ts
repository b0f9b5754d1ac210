import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';

import { holdBrowserBack } from '@/lib/platform/browserBack';

import { goBack } from './navigation';

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;

/** Holds back every way out of a changed form until the user agrees to lose the changes. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  useFocusEffect(useCallback(() => (isDirty ? holdBrowserBack(goBack) : undefined), [isDirty]));

  return {
    asking: pendingAction !== null,
    stay: () => setPendingAction(null),
    discard: () => {
      released.current = true;
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    /** Leaves without asking, once the changes are saved. */
    leave: () => {
      released.current = true;
      goBack();
    },
  };
}
