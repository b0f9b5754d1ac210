export const BACKUP_VERSION = 1;

export type BackupList = 'records' | 'categories' | 'goals' | 'badgeAwards';

/** Why a file was refused. `path` is a place in the file: `['records', 5, 'amountYen']`. */
export type ImportError =
  | {
      cause:
        | 'tooLarge'
        | 'unreadable'
        | 'notText'
        | 'empty'
        | 'notJson'
        | 'notBackup'
        | 'newer'
        | 'noneVisible'
        | 'manyDefaults';
    }
  | { cause: 'tooMany'; list: Exclude<BackupList, 'badgeAwards'> }
  | {
      cause: 'missing' | 'badValue' | 'utcTime' | 'duplicate' | 'dangling';
      path: PropertyKey[];
      value: unknown;
    };
