import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import type { BadgeKey } from '@/lib/domain/model';

import { isBulk, subjectOf, type Toast } from './notices';
import { dataSwapped } from './sessionSlice';

type Toasts = { shown: Toast[]; lastId: number };

const initialState: Toasts = { shown: [], lastId: 0 };

// Plain values, shallowly frozen: Immer would otherwise walk the histories that a toast holds.
const update =
  <Payload>(apply: (toasts: Toasts, payload: Payload) => Partial<Toasts>) =>
  (draft: object, { payload }: PayloadAction<Payload>): Toasts => {
    const toasts = original(draft) as Toasts;
    return freeze({ ...toasts, ...apply(toasts, payload) });
  };

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    toastShown: update(({ shown, lastId }, toast: Pick<Toast, 'notice'> & Partial<Toast>) => {
      const { notice } = toast;
      const subject = subjectOf(notice);
      // A newer toast takes the place of plain news, but never of an Undo for something else.
      const kept = shown.filter(
        (old) => old.change && (!subject || subjectOf(old.notice) !== subject),
      );
      return { shown: [...kept, { badges: [], ...toast, id: lastId + 1 }], lastId: lastId + 1 };
    }),
    toastDismissed: update(({ shown }, id: number) => ({
      shown: shown.filter((toast) => toast.id !== id),
    })),
    bulkUndoEnded: update<void>(({ shown }) => ({
      shown: shown.filter(({ notice }) => !isBulk(notice)),
    })),
    /** Badges that an undone change earned, but that stay, now rest on the later changes. */
    badgesHandedOn: update(
      ({ shown }, { fromId, badges }: { fromId: number; badges: BadgeKey[] }) => ({
        shown: shown.map((toast) => {
          if (toast.id < fromId || !toast.change) return toast;
          const { before, after } = toast.change;
          const badgeAwards = before.userData.badgeAwards.filter(
            ({ badgeKey }) => !badges.includes(badgeKey),
          );
          return {
            ...toast,
            change: { before: { ...before, userData: { ...before.userData, badgeAwards } }, after },
          };
        }),
      }),
    ),
  },
  extraReducers: (builder) =>
    builder.addCase(dataSwapped, (toasts) => ({ shown: [], lastId: toasts.lastId })),
});

export const { toastShown, toastDismissed, bulkUndoEnded, badgesHandedOn } = toastsSlice.actions;
