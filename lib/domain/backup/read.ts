import * as z from 'zod/mini';

import { fitsInBackup } from '../capacity';
import { preselectedCategoryId } from '../categories';
import { findInconsistency, findOverLimit } from '../consistency';
import { monthOf, type Instant } from '../days';
import { sortedMonth } from '../ledger';
import { LIMITS, type Ledger, type Skip, type UserData } from '../model';
import { instantSchema, isCleanSkip, skipSchema, userDetailsSchema } from '../schema';
import { summariseAll, summariseMonth } from '../totals';

import { BACKUP_MIGRATIONS, BACKUP_VERSION, type ImportError } from './format';

export type Backup = {
  userData: UserData;
  exportedAt: Instant | null;
  /** How many of the device's records the file lacks. */
  missingCount: number;
};

export type BackupResult =
  { backup: Backup; importError?: undefined } | { backup?: undefined; importError: ImportError };

/** Long work, in steps. Each yields how much is done, from 0 to 1. */
type Steps<Result> = Generator<number, Result>;

const BYTES_PER_STEP = 128 * 1024;
const RECORDS_PER_STEP = 250;
// The most that a record grows when its omitted keys and short times are written out.
const TIDYING_BYTES = 64;

const OWN_KEYS = ['exportedAt', 'records', 'categories', 'goals', 'badgeAwards', 'settings'];

// Other apps have a formatVersion too.
const hasOwnKeys = (json: unknown) => OWN_KEYS.filter((key) => key in Object(json)).length >= 3;
const envelopeSchema = z.looseObject({ formatVersion: z.int().check(z.minimum(1)) });

/** Only to word a refusal: tells a backup that is cut or badly saved from a photo. */
function mentionsOwnKey(bytes: Uint8Array): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, 2000).filter(Boolean));
  return OWN_KEYS.some((key) => start.includes(`"${key}"`));
}

function* parseFile(bytes: Uint8Array): Steps<{ json: unknown } | ImportError> {
  // Fatal, so that another encoding is refused instead of garbling every note.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  try {
    for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
      parts.push(decoder.decode(bytes.subarray(at, at + BYTES_PER_STEP), { stream: true }));
      yield (0.3 * at) / bytes.length;
    }
  } catch {
    return { cause: mentionsOwnKey(bytes) ? 'otherEncoding' : 'notBackup' };
  }

  const text = parts.join('');
  try {
    return { json: JSON.parse(text) };
  } catch {
    if (!text.trim()) return { cause: 'empty' };
    if (text.includes('\0') && mentionsOwnKey(bytes)) return { cause: 'otherEncoding' };
    const isDamaged = text.trimStart().startsWith('{') || mentionsOwnKey(bytes);
    return { cause: isDamaged ? 'notJson' : 'notBackup' };
  }
}

function fieldError(file: unknown, path: PropertyKey[]): ImportError {
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], file);
  if (value === undefined) return { cause: 'missing', path, value };
  const isUtc = path.at(-1) === 'occurredAt' && typeof value === 'string' && value.endsWith('Z');
  return { cause: isUtc ? 'utcTime' : 'badValue', path, value };
}

/** One by one, so that a large bad file stops at its first fault. */
function* checkRecords(records: unknown[], { categories, goals }: Omit<UserData, 'ledger'>) {
  const categoryIds = new Set(categories.map(({ id }) => id));
  const goalIds = new Set([null, ...goals.map(({ id }) => id)]);
  const ids = new Set<string>();
  const months: Record<string, Skip[]> = {};
  let tidiedCount = 0;

  for (let index = 0; index < records.length; index++) {
    if (index % RECORDS_PER_STEP === 0) yield 0.4 + (0.4 * index) / records.length;
    // Copied, to leave unknown keys behind.
    const { id, amountYen, categoryId, goalId, note, occurredAt, createdAt, updatedAt } = Object(
      records[index],
    );
    const record = { id, amountYen, categoryId, goalId, note, occurredAt, createdAt, updatedAt };
    let skip: Skip | undefined = isCleanSkip(record) ? record : undefined;
    if (!skip) {
      const { data, error } = skipSchema.safeParse(records[index]);
      if (!data)
        return fieldError({ records }, ['records', index, ...(error.issues[0]?.path ?? [])]);
      skip = data;
      tidiedCount += 1;
    }

    const field = ids.has(skip.id)
      ? 'id'
      : !categoryIds.has(skip.categoryId)
        ? 'categoryId'
        : !goalIds.has(skip.goalId) && 'goalId';
    if (field) {
      const cause = field === 'id' ? 'duplicate' : 'dangling';
      return { cause, path: ['records', index, field], value: skip[field] } satisfies ImportError;
    }
    ids.add(skip.id);
    (months[monthOf(skip.occurredAt)] ??= []).push(skip);
  }
  return { ids, months, tidiedCount };
}

function* checkFile(
  json: unknown,
  byteCount: number,
  current: Ledger,
): Steps<Backup | ImportError> {
  if (!hasOwnKeys(json)) return { cause: 'notBackup' };
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return fieldError(json, ['formatVersion']);
  if (envelope.formatVersion > BACKUP_VERSION) return { cause: 'newer' };
  const file = BACKUP_MIGRATIONS.slice(envelope.formatVersion - 1).reduce<Record<string, unknown>>(
    (old, migrate) => migrate(old),
    envelope,
  );

  const list = findOverLimit(file);
  if (list) return { cause: 'tooMany', list };
  if (!Array.isArray(file.records)) return fieldError(file, ['records']);
  const { data: details, error } = userDetailsSchema.safeParse(file);
  if (!details) return fieldError(file, error.issues[0]?.path ?? []);

  const checked = findInconsistency(details) ?? (yield* checkRecords(file.records, details));
  if ('cause' in checked) return checked;

  const ledger: Record<string, readonly Skip[]> = {};
  for (const [month, skips] of Object.entries(checked.months)) {
    summariseMonth((ledger[month] = sortedMonth(skips)));
    yield 0.9;
  }
  const exportBytes = byteCount + checked.tidiedCount * TIDYING_BYTES;
  if (exportBytes > LIMITS.backupBytes || !fitsInBackup(summariseAll(ledger)))
    return { cause: 'tooFull' };

  let missingCount = 0;
  for (const skips of Object.values(current)) {
    missingCount += skips.filter(({ id }) => !checked.ids.has(id)).length;
    yield 1;
  }

  const { categories, settings } = details;
  if (!categories.some(({ id }) => id === settings.lastCategoryId))
    settings.lastCategoryId = preselectedCategoryId(categories, settings.lastCategoryId);
  const exportedAt = instantSchema.safeParse(file.exportedAt).data ?? null;
  return { userData: { ledger, ...details }, exportedAt, missingCount };
}

/** Reads a backup of any version, in steps short enough to draw between. */
export function* readBackup(bytes: Uint8Array, current: Ledger): Steps<BackupResult> {
  const parsed = yield* parseFile(bytes);
  const result = 'cause' in parsed ? parsed : yield* checkFile(parsed.json, bytes.length, current);
  return 'cause' in result ? { importError: result } : { backup: result };
}
