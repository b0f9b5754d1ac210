import { addVersion2Fields } from '../migrations';

/** Entry n turns a file of version n + 1 into one of version n + 2. */
export const BACKUP_MIGRATIONS = [addVersion2Fields];
export const BACKUP_VERSION = BACKUP_MIGRATIONS.length + 1;

export const LIMITED_LISTS = [
  'records',
  'categories',
  'goals',
  'favorites',
  'dismissedHabits',
  'heldItems',
] as const;
export type LimitedList = (typeof LIMITED_LISTS)[number];
export type BackupList = LimitedList | 'badgeAwards';

/** Why a file was refused. `path` is a place in the file: `['records', 5, 'amountYen']`. */
export type ImportError =
  | {
      cause:
        | 'tooLarge'
        | 'tooFull'
        | 'unreadable'
        | 'otherEncoding'
        | 'empty'
        | 'notJson'
        | 'notBackup'
        | 'newer'
        | 'noneVisible'
        | 'manyDefaults';
    }
  | { cause: 'tooMany'; list: LimitedList }
  | {
      cause: 'missing' | 'badValue' | 'utcTime' | 'duplicate' | 'dangling';
      path: PropertyKey[];
      value: unknown;
    };
