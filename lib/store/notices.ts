import type { Day } from '@/lib/domain/days';
import type { BadgeKey, Category, Skip, UserData } from '@/lib/domain/model';

import type { PersistedState } from './storage/format';

/** Why a change was not made. */
export type ErrorCode =
  | 'writeFailed'
  | 'changedElsewhere'
  | 'gone'
  | 'full'
  | 'invalid'
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'nameTakenByHidden'
  | 'lastVisible'
  | 'tooManyCategories'
  | 'tooManyGoals'
  | 'tooManyFavorites'
  | 'alreadyFavorite'
  | 'tooManyHeld'
  | 'shareFailed';

/** What a toast reports. */
export type Notice =
  | { kind: 'recorded' | 'edited' | 'deleted'; skip: Skip }
  | { kind: 'merged'; category: Category; intoId: string; count: number }
  | { kind: 'moved'; intoId: string; count: number }
  | { kind: 'imported' | 'repaired' | 'goalFilled'; count: number }
  | { kind: 'held'; id: string; dueOn: Day }
  | {
      kind:
        | 'goalArchived'
        | 'goalRestored'
        | 'goalDeleted'
        | 'heldRemoved'
        | 'heldBought'
        | 'unpinned'
        | 'chipDismissed';
      id: string;
    }
  | { kind: 'error'; error: ErrorCode }
  | {
      kind:
        'badges' | 'categorySaved' | 'goalSaved' | 'pinned' | 'rateSaved' | 'exported' | 'erased';
    };

export type Toast = {
  id: number;
  notice: Notice;
  badges: BadgeKey[];
  reachedGoalId?: string;
  /** The states on both sides of a change that can be undone. They share all that it left alone. */
  change?: { before: PersistedState; after: UserData };
};

/** The one thing that a small change was about. A later change to it ends the earlier Undo. */
export const subjectOf = (notice: Notice): string | undefined =>
  'skip' in notice ? notice.skip.id : 'id' in notice ? notice.id : undefined;

const BULK_KINDS: Notice['kind'][] = [
  'merged',
  'moved',
  'imported',
  'erased',
  'goalDeleted',
  'goalFilled',
];

/** A change to many records. Its Undo has no time limit, and ends with the next change. */
export const isBulk = ({ kind }: Notice): boolean => BULK_KINDS.includes(kind);

export const replacesEverything = ({ kind }: Notice): boolean =>
  kind === 'imported' || kind === 'erased';

export const canUndo = (notice: Notice): boolean =>
  isBulk(notice) || subjectOf(notice) !== undefined;
