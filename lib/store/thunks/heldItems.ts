import { LIMITS, type HeldItem } from '@/lib/domain/model';
import { heldItemSchema } from '@/lib/domain/schema';

import { selectHeldItem, selectLiveCategoryId, selectUserData } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

/** Edits the held item with this id, or adds one. */
export const saveHeldItem = (fields: Omit<HeldItem, 'id'>, id?: string): WriteThunk =>
  commit((state, now, newId) => {
    if (id && !selectHeldItem(state, id)) return 'gone';
    if (!id && selectUserData(state).heldItems.length >= LIMITS.heldItems) return 'tooManyHeld';
    const categoryId = selectLiveCategoryId(state, fields.categoryId);
    const item = heldItemSchema.safeParse({ ...fields, id: id ?? newId(), categoryId }).data;
    if (!item) return 'invalid';
    return {
      event: userDataActions.heldItemSaved({ item, now }),
      notice: { kind: 'held', id: item.id, dueOn: item.dueOn },
    };
  });

export const removeHeldItem = (id: string, kind: 'heldRemoved' | 'heldBought'): WriteThunk =>
  commit((state, now) =>
    selectHeldItem(state, id)
      ? { event: userDataActions.heldItemRemoved({ id, now }), notice: { kind, id } }
      : 'gone',
  );
