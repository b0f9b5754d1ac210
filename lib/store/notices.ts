import type { BadgeKey, Skip } from '@/lib/domain/model';
import type { Merge } from '@/lib/domain/userData';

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
  | 'shareFailed';

/** What a toast reports, with all that undoing it needs. */
export type Notice =
  | { kind: 'recorded' | 'deleted'; skip: Skip }
  | { kind: 'edited'; skip: Skip; previous: Skip }
  | { kind: 'merged'; merge: Merge }
  | { kind: 'imported'; count: number }
  | { kind: 'error'; error: ErrorCode }
  | {
      kind:
        | 'badges'
        | 'categorySaved'
        | 'goalSaved'
        | 'goalArchived'
        | 'goalRestored'
        | 'rateSaved'
        | 'erased';
    };

export type Toast = { id: number; notice: Notice; badges: BadgeKey[] };

export const isRemoval = ({ kind }: Notice): boolean => kind === 'deleted' || kind === 'merged';
export const canUndo = (notice: Notice): boolean =>
  isRemoval(notice) || notice.kind === 'recorded' || notice.kind === 'edited';
