import * as z from 'zod/mini';

import type { UserData, DeviceState, Skip } from '@/lib/domain/model';
import { userDetailsSchema, deviceSchema } from '@/lib/domain/schema';
import type { KeyValueStore } from '@/lib/platform/keyValueStore';

export const KEY_PREFIX = 'savings:';
export const HEAD_KEY = `${KEY_PREFIX}head`;
export const pageKey = (pageId: string) => `${KEY_PREFIX}page:${pageId}`;

/** Lists the keys that a save replaces, for as long as they are still stored. */
export const retiredKey = (batch: string) => `${KEY_PREFIX}retired:${batch}`;

export const ownKeys = async (storage: KeyValueStore) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

export type PersistedState = { userData: UserData; device: DeviceState };
export type StoredPage = { id: string; skips: readonly Skip[] };
export type PageIndex = Record<string, StoredPage[]>;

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
  /** Each month's number of records, so that a loss can be seen and told. Version 1 had none. */
  counts: z.optional(z.record(z.string(), z.number())),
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
  const counts = Object.fromEntries(
    Object.keys(index).map((month) => [month, userData.ledger[month]?.length]),
  );
  return JSON.stringify({
    version,
    pages,
    counts,
    book: { ...userData, ledger: undefined },
    install: device,
  }).padEnd(MIN_HEAD_LENGTH);
}
