import type { Instant } from '../days';
import { allSkips } from '../ledger';
import type { UserData } from '../model';

import { BACKUP_VERSION } from './format';

/** `extras` are keys that import ignores. */
export const backupText = (
  { ledger, ...details }: UserData,
  exportedAt: Instant,
  extras?: object,
): string =>
  JSON.stringify({
    formatVersion: BACKUP_VERSION,
    exportedAt,
    records: allSkips(ledger),
    ...details,
    ...extras,
  });
