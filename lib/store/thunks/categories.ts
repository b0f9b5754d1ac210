import {
  isLastVisible,
  renamed,
  validateCategory,
  type CategoryFields,
} from '@/lib/domain/categories';
import type { Category } from '@/lib/domain/model';
import { tallyOverall } from '@/lib/domain/totals';
import { builtInNames } from '@/lib/i18n/builtInNames';

import { selectCategories, selectCategory, selectLedger } from '../selectors';
import type { RootState } from '../types';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

const checkCategory = (state: RootState, category: { id?: string; name: string }) =>
  validateCategory(selectCategories(state), category, builtInNames);

const newCategory = (
  state: RootState,
  id: string,
  { name, iconKey, colorKey }: CategoryFields,
): Category => ({
  id,
  name: name.trim(),
  iconKey,
  colorKey,
  sortOrder: selectCategories(state).length,
  isBuiltIn: false,
  hidden: false,
});

/** With `onAdded` the caller shows the new category itself, and there is no toast. */
export const addCategory =
  (fields: CategoryFields, onAdded?: (id: string) => void): WriteThunk =>
  async (dispatch, _, { newId }) => {
    const id = newId();
    const error = await dispatch(
      commit((state, now) => {
        const category = newCategory(state, id, fields);
        const event = userDataActions.categorySaved({ category, now });
        return (
          checkCategory(state, category) ?? {
            event,
            notice: onAdded ? undefined : { kind: 'categorySaved' },
          }
        );
      }),
    );
    if (!error) onAdded?.(id);
    return error;
  };

/** Leave `name` out unless the user changed it, so that a built-in goes on being translated. */
export const editCategory = (
  id: string,
  { name, ...changes }: Partial<CategoryFields & { hidden: boolean }>,
): WriteThunk =>
  commit((state, now) => {
    const old = selectCategory(state, id);
    if (!old) return 'gone';
    const category = { ...(name === undefined ? old : renamed(old, name.trim())), ...changes };
    if (category.hidden && isLastVisible(selectCategories(state), id)) return 'lastVisible';
    const error = name === undefined ? null : checkCategory(state, category);
    return (
      error ?? {
        event: userDataActions.categorySaved({ category, now }),
        notice: { kind: 'categorySaved' },
      }
    );
  });

export const moveCategory = (id: string, place: number): WriteThunk =>
  commit((_, now) => ({ event: userDataActions.categoryReordered({ id, place, now }) }));

/** Deletes a category. Its records, favourites and held items move to `intoId`. */
export const mergeCategory = (fromId: string, intoId: string): WriteThunk =>
  commit((state, now) => {
    const category = selectCategory(state, fromId);
    if (isLastVisible(selectCategories(state), fromId)) return 'lastVisible';
    if (!category || fromId === intoId || !selectCategory(state, intoId)) return 'gone';
    const { count } = tallyOverall(selectLedger(state), { categoryId: fromId });
    return {
      event: userDataActions.categoryMerged({ fromId, intoId, now }),
      notice: { kind: 'merged', category, intoId, count },
    };
  });

/** Moves some of a category's records to the one with this id, or to a new one made in the same change. */
export const moveRecords = (
  fromId: string,
  ids: ReadonlySet<string>,
  target: string | CategoryFields,
): WriteThunk =>
  commit((state, now, newId) => {
    const isNew = typeof target !== 'string';
    const into = isNew ? newCategory(state, newId(), target) : selectCategory(state, target);
    if (!into || into.id === fromId) return 'gone';
    return (
      (isNew && checkCategory(state, into)) || {
        event: userDataActions.skipsMoved({ fromId, into, ids, now }),
        notice: { kind: 'moved', intoId: into.id, count: ids.size },
      }
    );
  });
