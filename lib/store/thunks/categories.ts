import { validateCategory, isLastVisible, type CategoryFields } from '@/lib/domain/categories';
import { allSkips } from '@/lib/domain/ledger';
import { builtInNames } from '@/lib/i18n/builtInNames';

import { selectUserData, selectCategories, selectCategory } from '../selectors';
import type { RootState } from '../types';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

export const checkCategory = (state: RootState, category: { id?: string; name: string }) =>
  validateCategory(selectCategories(state), category, builtInNames);

/** With `onAdded` the caller shows the new category itself, and there is no toast. */
export const addCategory =
  (fields: CategoryFields, onAdded?: (id: string) => void): WriteThunk =>
  async (dispatch, _, { newId }) => {
    const id = newId();
    const error = await dispatch(
      commit((state, now) => {
        const sortOrder = selectCategories(state).length;
        const category = {
          id,
          ...fields,
          name: fields.name.trim(),
          sortOrder,
          isBuiltIn: false,
          hidden: false,
        };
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

export const editCategory = (
  id: string,
  changes: Partial<CategoryFields & { hidden: boolean }>,
): WriteThunk =>
  commit((state, now) => {
    const old = selectCategory(state, id);
    if (!old) return 'gone';
    const category = { ...old, ...changes, name: (changes.name ?? old.name).trim() };
    if (category.hidden && isLastVisible(selectCategories(state), id)) return 'lastVisible';
    const error = category.name === old.name ? null : checkCategory(state, category);
    return (
      error ?? {
        event: userDataActions.categorySaved({ category, now }),
        notice: { kind: 'categorySaved' },
      }
    );
  });

export const moveCategory = (id: string, place: number): WriteThunk =>
  commit((_, now) => ({ event: userDataActions.categoryReordered({ id, place, now }) }));

/** Deletes a category. Its records, if it has any, move to `intoId`. */
export const mergeCategory = (id: string, intoId: string): WriteThunk =>
  commit((state, now) => {
    const { ledger, categories, settings } = selectUserData(state);
    const category = selectCategory(state, id);
    if (isLastVisible(categories, id)) return 'lastVisible';
    if (!category || id === intoId || !selectCategory(state, intoId)) return 'gone';
    const movedIds = Object.freeze(
      allSkips(ledger)
        .filter((skip) => skip.categoryId === id)
        .map((skip) => skip.id),
    );
    const merge = { category, intoId, movedIds, wasLastUsed: settings.lastCategoryId === id };
    return {
      event: userDataActions.categoryMerged({ merge, now }),
      notice: { kind: 'merged', merge },
    };
  });
