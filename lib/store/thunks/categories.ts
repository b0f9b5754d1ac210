import { categoryFault, isLastVisible, type CategoryFields } from '@/lib/domain/categories';
import { allSkips } from '@/lib/domain/ledger';
import { builtInNames } from '@/lib/i18n/builtInNames';

import { bookEvents } from '../bookSlice';
import { selectBook, selectCategories, selectCategory } from '../selectors';
import type { RootState } from '../types';

import { commit, type Change } from './commit';

export const checkCategory = (state: RootState, category: { id?: string; name: string }) =>
  categoryFault(selectCategories(state), category, builtInNames);

/** With `onAdded` the caller shows the new category itself, and there is no toast. */
export const addCategory =
  (fields: CategoryFields, onAdded?: (id: string) => void): Change =>
  async (dispatch, _, { newId }) => {
    const id = newId();
    const problem = await dispatch(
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
        const event = bookEvents.categorySaved({ category, now });
        return (
          checkCategory(state, category) ?? {
            event,
            notice: onAdded ? undefined : { kind: 'categorySaved' },
          }
        );
      }),
    );
    if (!problem) onAdded?.(id);
    return problem;
  };

export const editCategory = (
  id: string,
  changes: Partial<CategoryFields & { hidden: boolean }>,
): Change =>
  commit((state, now) => {
    const old = selectCategory(state, id);
    if (!old) return 'gone';
    const category = { ...old, ...changes, name: (changes.name ?? old.name).trim() };
    if (category.hidden && isLastVisible(selectCategories(state), id)) return 'lastVisible';
    const fault = category.name === old.name ? null : checkCategory(state, category);
    return (
      fault ?? {
        event: bookEvents.categorySaved({ category, now }),
        notice: { kind: 'categorySaved' },
      }
    );
  });

export const moveCategory = (id: string, place: number): Change =>
  commit((_, now) => ({ event: bookEvents.categoryPlaced({ id, place, now }) }));

/** Deletes a category. Its records, if it has any, move to `intoId`. */
export const mergeCategory = (id: string, intoId: string): Change =>
  commit((state, now) => {
    const { ledger, categories, settings } = selectBook(state);
    const category = selectCategory(state, id);
    if (isLastVisible(categories, id)) return 'lastVisible';
    if (!category || id === intoId || !selectCategory(state, intoId)) return 'gone';
    const movedIds = Object.freeze(
      allSkips(ledger)
        .filter((skip) => skip.categoryId === id)
        .map((skip) => skip.id),
    );
    const merge = { category, intoId, movedIds, wasLastUsed: settings.lastCategoryId === id };
    return { event: bookEvents.categoryMerged({ merge, now }), notice: { kind: 'merged', merge } };
  });
