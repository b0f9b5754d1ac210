import * as z from 'zod/mini';

import type { UserData, DeviceState, Skip } from '@/lib/domain/model';
import { userDetailsSchema, deviceSchema } from '@/lib/domain/schema';

export const KEY_PREFIX = 'savings:';
export const HEAD_KEY = `${KEY_PREFIX}head`;
export const pageKey = (pageId: string) => `${KEY_PREFIX}page:${pageId}`;

export type PersistedState = { userData: UserData; device: DeviceState };
export type StoredPage = { id: string; skips: readonly Skip[] };
export type PageIndex = Record<string, StoredPage[]>;

/** The parsed head and every stored row by key, not yet checked. */
export type Snapshot = { head: Record<string, unknown>; rows: Map<string, string | null> };

/** Entry n turns format n + 1 into format n + 2, in memory. The next save writes the result. */
export type Migration = (snapshot: Snapshot) => Snapshot;
export const MIGRATIONS: Migration[] = [];

export type StorageErrorReason = 'unreadable' | 'damaged' | 'newer' | 'unconfirmed';

/** Storage cannot be trusted, and nothing more is written to it. */
export class StorageError extends Error {
  constructor(
    readonly reason: StorageErrorReason,
    cause?: unknown,
  ) {
    super(`Storage is ${reason}`, { cause });
  }
}

export const headSchema = z.object({
  pages: z.record(z.string(), z.array(z.string()).check(z.minLength(1))),
  book: userDetailsSchema,
  install: deviceSchema,
});

// iOS can lose a value in a crash as it shrinks to 1,024 characters or fewer.
const MIN_HEAD_LENGTH = 1100;

export function encodeHead(
  version: number,
  { userData, device }: PersistedState,
  index: PageIndex,
): string {
  const pages = Object.fromEntries(
    Object.entries(index).map(([month, list]) => [month, list.map(({ id }) => id)]),
  );
  return JSON.stringify({
    version,
    pages,
    book: { ...userData, ledger: undefined },
    install: device,
  }).padEnd(MIN_HEAD_LENGTH);
}
