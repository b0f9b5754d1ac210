import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { learnRepeats, repeatKey } from '@/lib/domain/habits';
import { selectLedger, selectToday, selectVisibleCategories } from '@/lib/store/selectors';

import { useSelect, useSend } from './useStore';

export function useRepeats() {
  const send = useSend();
  const today = useSelect(selectToday);
  const categories = useSelect(selectVisibleCategories);

  // Learned when Home comes into view, not after each tap, so chips never move under a finger.
  const learn = useCallback(
    () =>
      send((_, getState) =>
        learnRepeats(selectLedger(getState()), today, new Set(categories.map(({ id }) => id))),
      ),
    [send, today, categories],
  );
  const [repeats, setRepeats] = useState(learn);
  useFocusEffect(
    useCallback(() => {
      const learned = learn();
      setRepeats((old) =>
        old.map(repeatKey).join() === learned.map(repeatKey).join() ? old : learned,
      );
    }, [learn]),
  );

  return repeats;
}
