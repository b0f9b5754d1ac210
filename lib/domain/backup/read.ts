import * as z from 'zod/mini';

import { preselectedCategoryId, visibleCategories } from '../categories';
import { ledgerOf } from '../ledger';
import { LIMITS, type UserData, type Skip } from '../model';
import { userDetailsSchema, skipSchema } from '../schema';
import { foldName } from '../text';

import { BACKUP_VERSION, type BackupList, type ImportError } from './format';

type Details = Omit<UserData, 'ledger'>;
export type BackupResult =
  | { userData: UserData; importError?: undefined }
  | { userData?: undefined; importError: ImportError };

const envelopeSchema = z.looseObject({ formatVersion: z.int().check(z.minimum(1)) });

function fieldError(file: unknown, path: PropertyKey[]): ImportError {
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], file);
  if (value === undefined) return { cause: 'missing', path, value };
  const isUtc = path.at(-1) === 'occurredAt' && typeof value === 'string' && value.endsWith('Z');
  return { cause: isUtc ? 'utcTime' : 'badValue', path, value };
}

function duplicateIn<Item>(
  list: BackupList,
  items: Item[],
  field: keyof Item,
  fold = String as (value: string) => string,
): ImportError | undefined {
  const seen = new Set<string>();
  const index = items.findIndex((item) => seen.size === seen.add(fold(String(item[field]))).size);
  return index < 0
    ? undefined
    : { cause: 'duplicate', path: [list, index, field], value: items[index]?.[field] };
}

function danglingIn(
  records: Skip[],
  field: 'categoryId' | 'goalId',
  targets: { id: string }[],
): ImportError | undefined {
  const known = new Set<string | null>([null, ...targets.map(({ id }) => id)]);
  const index = records.findIndex((skip) => !known.has(skip[field]));
  return index < 0
    ? undefined
    : { cause: 'dangling', path: ['records', index, field], value: records[index]?.[field] };
}

function inconsistency(
  records: Skip[],
  { categories, goals, badgeAwards }: Details,
): ImportError | undefined {
  if (visibleCategories(categories).length === 0) return { cause: 'noneVisible' };
  if (goals.filter((goal) => goal.isDefault).length > 1) return { cause: 'manyDefaults' };
  return (
    duplicateIn('categories', categories, 'id') ??
    duplicateIn('categories', categories, 'name', foldName) ??
    duplicateIn('goals', goals, 'id') ??
    duplicateIn('badgeAwards', badgeAwards, 'badgeKey') ??
    duplicateIn('records', records, 'id') ??
    danglingIn(records, 'categoryId', categories) ??
    danglingIn(records, 'goalId', goals)
  );
}

function userDataFrom(json: unknown): BackupResult {
  const file = envelopeSchema.safeParse(json).data;
  if (!file) return { importError: { cause: 'notBackup' } };
  if (file.formatVersion > BACKUP_VERSION) return { importError: { cause: 'newer' } };
  for (const list of ['records', 'categories', 'goals'] as const) {
    const items = file[list];
    if (Array.isArray(items) && items.length > LIMITS[list])
      return { importError: { cause: 'tooMany', list } };
  }
  if (!Array.isArray(file.records)) return { importError: fieldError(file, ['records']) };

  const details = userDetailsSchema.safeParse(file);
  if (!details.success)
    return { importError: fieldError(file, details.error.issues[0]?.path ?? []) };

  // One by one, so that a large bad file stops at its first fault.
  const records: Skip[] = [];
  for (const item of file.records) {
    const { data, error } = skipSchema.safeParse(item);
    if (!data)
      return {
        importError: fieldError(file, [
          'records',
          records.length,
          ...(error.issues[0]?.path ?? []),
        ]),
      };
    records.push(data);
  }

  const importError = inconsistency(records, details.data);
  if (importError) return { importError };
  const { categories, settings } = details.data;
  if (!categories.some(({ id }) => id === settings.lastCategoryId)) {
    settings.lastCategoryId = preselectedCategoryId(categories, settings.lastCategoryId);
  }
  return { userData: { ledger: ledgerOf(records), ...details.data } };
}

export function readBackup(bytes: Uint8Array): BackupResult {
  let text: string | undefined;
  let json: unknown;
  try {
    // Fatal, so that another encoding is refused instead of garbling every note.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    json = JSON.parse(text);
  } catch {
    if (text === undefined) return { importError: { cause: 'notText' } };
    return { importError: { cause: text.trim() ? 'notJson' : 'empty' } };
  }
  return userDataFrom(json);
}
