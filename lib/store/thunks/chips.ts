import { findFavorite, type RepeatChip } from '@/lib/domain/chips';
import { habitKey } from '@/lib/domain/habits';
import { moveItem, uniqueBy, upsert, withoutId } from '@/lib/domain/lists';
import { LIMITS, type Habit, type Repeat, type UserData } from '@/lib/domain/model';
import { favoriteSchema } from '@/lib/domain/schema';

import { deviceChanged } from '../deviceSlice';
import { selectHomeChips, selectLiveCategoryId, selectUserData } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

const withDismissed = ({ dismissedHabits }: UserData, { amountYen, categoryId }: Habit): Habit[] =>
  uniqueBy([...dismissedHabits, { amountYen, categoryId }], habitKey).slice(
    -LIMITS.dismissedHabits,
  );

/** Edits a favourite. A learned chip becomes one, and is not learned again as it was. */
export const saveChip = (chip: RepeatChip, changes: Repeat = chip): WriteThunk =>
  commit((state, now, newId) => {
    const userData = selectUserData(state);
    const categoryId = selectLiveCategoryId(state, changes.categoryId);
    const favorite = favoriteSchema.safeParse({
      ...changes,
      id: chip.id ?? newId(),
      categoryId,
    }).data;
    if (!favorite) return 'invalid';
    if (findFavorite(withoutId(userData.favorites, favorite.id), favorite))
      return 'alreadyFavorite';
    const favorites = upsert(userData.favorites, favorite);
    if (favorites.length > LIMITS.favorites) return 'tooManyFavorites';

    const replacesHabit = !chip.id && habitKey(chip) !== habitKey(favorite);
    const dismissedHabits = replacesHabit
      ? withDismissed(userData, chip)
      : userData.dismissedHabits;
    return {
      event: userDataActions.chipsChanged({ chips: { favorites, dismissedHabits }, now }),
      notice: { kind: 'pinned' },
    };
  });

/** Unpins a favourite, or dismisses a learned chip for good. */
export const removeChip = (chip: RepeatChip): WriteThunk =>
  commit((state, now) => {
    const userData = selectUserData(state);
    return chip.id
      ? {
          event: userDataActions.chipsChanged({
            chips: { favorites: withoutId(userData.favorites, chip.id) },
            now,
          }),
          notice: { kind: 'unpinned', id: chip.id },
        }
      : {
          event: userDataActions.chipsChanged({
            chips: { dismissedHabits: withDismissed(userData, chip) },
            now,
          }),
          notice: { kind: 'chipDismissed', id: habitKey(chip) },
        };
  });

/** Moves a chip to a place among its own kind. */
export const moveChip = (chip: RepeatChip, place: number): WriteThunk =>
  commit((state, now) => {
    if (chip.id) {
      const favorites = moveItem(
        selectUserData(state).favorites,
        ({ id }) => id === chip.id,
        place,
      );
      return { event: userDataActions.chipsChanged({ chips: { favorites }, now }) };
    }
    const order = selectHomeChips(state).learned.map(habitKey);
    return {
      event: deviceChanged({ chipOrder: moveItem(order, (key) => key === habitKey(chip), place) }),
    };
  });
