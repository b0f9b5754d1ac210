import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';

import { holdBrowserBack } from '@/lib/platform/browserBack';

import { goBack } from './navigation';

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;

/** Holds back every way out of a screen with typed text until the user agrees to lose it. */
export function useDiscardGuard(hasTypedText: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(hasTypedText, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeldBack(data.action);
  });

  useFocusEffect(
    useCallback(() => (hasTypedText ? holdBrowserBack(goBack) : undefined), [hasTypedText]),
  );

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    discard: () => {
      released.current = true;
      if (heldBack) navigation.dispatch(heldBack);
    },
    /** Leaves without asking, once the text is saved. */
    leave: () => {
      released.current = true;
      goBack();
    },
  };
}
