import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { applyMerge, freshBook, revertMerge, settle, type Merge } from '@/lib/domain/book';
import { placeCategory, putCategory } from '@/lib/domain/categories';
import type { Moment } from '@/lib/domain/days';
import { putGoal } from '@/lib/domain/goals';
import { insertSkip, refOf, removeSkip } from '@/lib/domain/ledger';
import type { Book, Category, Goal, Settings, Skip } from '@/lib/domain/model';

/**
 * One event is one transition: the change, then the goal statuses and badges that follow from it.
 * It works on the plain state, since reading a long history through a draft is slow.
 */
const change =
  <Payload>(apply: (book: Book, payload: Payload) => Partial<Book>) =>
  (draft: Draft<Book>, { payload }: PayloadAction<Payload & { now: Moment }>): Book => {
    const book = original(draft) as Book;
    return settle({ ...book, ...apply(book, payload) }, payload.now);
  };

export const bookSlice = createSlice({
  name: 'book',
  initialState: freshBook,
  reducers: {
    skipRecorded: change(({ ledger, settings }, { skip }: { skip: Skip }) => ({
      ledger: insertSkip(ledger, skip),
      settings:
        settings.lastCategoryId === skip.categoryId
          ? settings
          : { ...settings, lastCategoryId: skip.categoryId },
    })),
    /** An edit has both sides, a deletion only `from`, and a restoration only `to`. */
    skipReplaced: change(({ ledger }, { from, to }: { from?: Skip; to?: Skip }) => {
      const without = from ? removeSkip(ledger, refOf(from)) : ledger;
      return { ledger: to ? insertSkip(without, to) : without };
    }),
    categorySaved: change(({ categories }, { category }: { category: Category }) => ({
      categories: putCategory(categories, category),
    })),
    categoryPlaced: change(({ categories }, { id, place }: { id: string; place: number }) => ({
      categories: placeCategory(categories, id, place),
    })),
    categoryMerged: change((book, { merge }: { merge: Merge }) => applyMerge(book, merge)),
    mergeUndone: change((book, { merge, holderId }: { merge: Merge; holderId: string }) =>
      revertMerge(book, merge, holderId),
    ),
    goalSaved: change(({ goals }, { goal }: { goal: Goal }) => ({ goals: putGoal(goals, goal) })),
    settingsChanged: change(({ settings }, { changes }: { changes: Partial<Settings> }) => ({
      settings: { ...settings, ...changes },
    })),
    bookReplaced: change((_, { book }: { book: Book }) => book),
  },
});

export const bookEvents = bookSlice.actions;
