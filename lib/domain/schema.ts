import * as z from 'zod/mini';

import { COLOR_KEYS, ICON_KEYS, TONES } from './appearance';
import { withSortOrder } from './categories';
import { isDay, isInstant, isWallTime, WEEK_STARTS, type Day, type WallTime } from './days';
import { TARGET_RULE } from './goals';
import { RATE_RULE } from './growth';
import { BADGE_KEYS, GOAL_STATUSES, PRO_SOURCES, type Skip } from './model';
import { isAmount } from './money';
import { parseNumber, type NumberRule } from './parseNumber';
import { fitsLength, TEXT_LIMITS } from './text';

export const isId = (value: unknown): value is string =>
  typeof value === 'string' && value.length >= 1 && value.length <= 36;

const id = z.string().check(z.refine(isId));
const amountYen = z.number().check(z.refine(isAmount));

const orNull = <Value>(schema: z.ZodMiniType<Value>) =>
  z.pipe(
    z.nullish(schema),
    z.transform((value) => value ?? null),
  );

const text = <Text extends string = string>(
  tidy: (text: string) => string,
  isValid: (text: string) => boolean,
) => z.string().check(z.overwrite(tidy), z.refine(isValid)) as z.ZodMiniType as z.ZodMiniType<Text>;

const trim = (value: string) => value.trim();
const name = (limit: number) => text(trim, (value) => value !== '' && fitsLength(value, limit));
const number = (rule: NumberRule) =>
  z.number().check(z.refine((value) => !parseNumber(String(value), rule).error));

const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?:(:\d\d)(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

// With an offset the clock reading is still local. With Z the local day is lost, so it stays invalid.
const wallTime = text<WallTime>((value) => {
  const [, day, clock, seconds = ':00', , zone] = TIME.exec(value) ?? [];
  return day && zone !== 'Z' ? `${day}T${clock}${seconds}` : value;
}, isWallTime);

export const instantSchema = text((value) => {
  if (isInstant(value)) return value;
  const [, day = '', clock, seconds = ':00', fraction = '', zone = 'Z'] = TIME.exec(value) ?? [];
  const date = new Date(
    `${day}T${clock}${seconds}${fraction}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`,
  );
  return isDay(day) && !Number.isNaN(date.getTime()) ? date.toISOString() : value;
}, isInstant);

const day = text<Day>(trim, isDay);

const note = z.pipe(
  z.nullish(text(trim, (value) => fitsLength(value, TEXT_LIMITS.note))),
  z.transform((value) => value || null),
);

export const skipSchema = z.object({
  id,
  amountYen,
  categoryId: id,
  goalId: orNull(id),
  note,
  occurredAt: wallTime,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/**
 * Whether `skipSchema` would take a record's fields as they are. The schema itself is too slow for a
 * long history, so loading and import ask this first.
 */
export function isCleanSkip(record: Record<string, unknown>): record is Skip {
  const { id, amountYen, categoryId, goalId, note, occurredAt, createdAt, updatedAt } = record;
  return (
    isId(id) &&
    typeof amountYen === 'number' &&
    isAmount(amountYen) &&
    isId(categoryId) &&
    (goalId === null || isId(goalId)) &&
    (note === null ||
      (typeof note === 'string' &&
        note !== '' &&
        note === note.trim() &&
        fitsLength(note, TEXT_LIMITS.note))) &&
    typeof occurredAt === 'string' &&
    isWallTime(occurredAt) &&
    typeof createdAt === 'string' &&
    isInstant(createdAt) &&
    typeof updatedAt === 'string' &&
    (updatedAt === createdAt || isInstant(updatedAt))
  );
}

export const categorySchema = z.object({
  id,
  name: name(TEXT_LIMITS.categoryName),
  iconKey: z.enum(ICON_KEYS),
  colorKey: z.enum(COLOR_KEYS),
  sortOrder: z.int(),
  isBuiltIn: z.boolean(),
  hidden: z.boolean(),
  isRenamed: z.optional(z.boolean()),
});

export const goalSchema = z.object({
  id,
  name: name(TEXT_LIMITS.goalName),
  emoji: text(trim, (value) => fitsLength(value, TEXT_LIMITS.emoji)),
  targetYen: number(TARGET_RULE),
  deadline: orNull(day),
  isDefault: z.boolean(),
  status: z.enum(GOAL_STATUSES),
  achievedAt: orNull(instantSchema),
  createdAt: instantSchema,
});

export const badgeAwardSchema = z.object({ badgeKey: z.enum(BADGE_KEYS), earnedAt: instantSchema });

export const habitSchema = z.object({ amountYen, categoryId: id });
export const favoriteSchema = z.object({ id, ...habitSchema.shape, note });
export const heldItemSchema = z.object({ id, ...habitSchema.shape, name: note, dueOn: day });

export const settingsSchema = z.object({
  themeColor: z.enum(COLOR_KEYS),
  themeTone: z.enum(TONES),
  calcDefaultRate: number(RATE_RULE),
  diagnosticsEnabled: z.boolean(),
  lastCategoryId: id,
  weekStart: z._default(z.enum(WEEK_STARTS), 'sunday'),
  openOnPad: z.boolean(),
});

/** The user's data without its records, as both storage and backups hold it. */
export const userDetailsSchema = z.object({
  categories: z.pipe(
    z.array(categorySchema),
    z.transform((categories) =>
      withSortOrder(categories.sort((a, b) => a.sortOrder - b.sortOrder)),
    ),
  ),
  goals: z.array(goalSchema),
  badgeAwards: z.array(badgeAwardSchema),
  favorites: z.array(favoriteSchema),
  dismissedHabits: z.array(habitSchema),
  heldItems: z.array(heldItemSchema),
  settings: settingsSchema,
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(PRO_SOURCES),
  verifiedAt: instantSchema,
  productId: z.string(),
});

// A clock that was far out may have stamped these, and none is worth stopping the app for.
export const deviceSchema = z.object({
  entitlement: orNull(entitlementSchema),
  lastExportAt: z.catch(orNull(wallTime), null),
  backedUpAt: z.catch(orNull(instantSchema), null),
  nudgeDismissedOn: z.catch(orNull(day), null),
  chipOrder: z.array(z.string()),
});
