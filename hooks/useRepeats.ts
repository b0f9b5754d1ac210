import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { learnRepeats, repeatKey } from '@/lib/domain/habits';
import { selectLedger, selectToday, selectVisibleCategories } from '@/lib/store/selectors';

import { useAppSelector, useAppDispatch } from './store';

export function useRepeats() {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const categories = useAppSelector(selectVisibleCategories);

  // Learned when Home comes into view, not after each tap, so chips never move under a finger.
  const learn = useCallback(
    () =>
      dispatch((_, getState) =>
        learnRepeats(selectLedger(getState()), today, new Set(categories.map(({ id }) => id))),
      ),
    [dispatch, today, categories],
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
