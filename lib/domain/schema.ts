import * as z from 'zod/mini';

import { COLOR_KEYS, ICON_KEYS, TONES } from './appearance';
import { withSortOrder } from './categories';
import { isDay, isInstant, isWallTime, WEEK_STARTS, type Day, type WallTime } from './days';
import { TARGET_RULE } from './goals';
import { RATE_RULE } from './growth';
import { BADGE_KEYS, GOAL_STATUSES, PRO_SOURCES } from './model';
import { isAmount } from './money';
import { parseNumber, type NumberRule } from './parseNumber';
import { fitsLength, validateName, TEXT_LIMITS } from './text';

const id = z.string().check(z.minLength(1), z.maxLength(36));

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
const name = (limit: number) => text(trim, (value) => !validateName(value, limit));
const number = (rule: NumberRule) =>
  z.number().check(z.refine((value) => !parseNumber(String(value), rule).error));

const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?:(:\d\d)(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

// With an offset the clock reading is still local. With Z the local day is lost, so it stays invalid.
const wallTime = text<WallTime>((value) => {
  const [, day, clock, seconds = ':00', , zone] = TIME.exec(value) ?? [];
  return day && zone !== 'Z' ? `${day}T${clock}${seconds}` : value;
}, isWallTime);

const instant = text((value) => {
  if (isInstant(value)) return value;
  const [, day = '', clock, seconds = ':00', fraction = '', zone = 'Z'] = TIME.exec(value) ?? [];
  const date = new Date(
    `${day}T${clock}${seconds}${fraction}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`,
  );
  return isDay(day) && !Number.isNaN(date.getTime()) ? date.toISOString() : value;
}, isInstant);

export const skipSchema = z.object({
  id,
  amountYen: z.number().check(z.refine(isAmount)),
  categoryId: id,
  goalId: orNull(id),
  note: z.pipe(
    z.nullish(text(trim, (value) => fitsLength(value, TEXT_LIMITS.note))),
    z.transform((note) => note || null),
  ),
  occurredAt: wallTime,
  createdAt: instant,
  updatedAt: instant,
});

export const categorySchema = z.object({
  id,
  name: name(TEXT_LIMITS.categoryName),
  iconKey: z.enum(ICON_KEYS),
  colorKey: z.enum(COLOR_KEYS),
  sortOrder: z.int(),
  isBuiltIn: z.boolean(),
  hidden: z.boolean(),
});

export const goalSchema = z.object({
  id,
  name: name(TEXT_LIMITS.goalName),
  emoji: text(trim, (value) => fitsLength(value, TEXT_LIMITS.emoji)),
  targetYen: number(TARGET_RULE),
  deadline: orNull(text<Day>(trim, isDay)),
  isDefault: z.boolean(),
  status: z.enum(GOAL_STATUSES),
  achievedAt: orNull(instant),
  createdAt: instant,
});

export const badgeAwardSchema = z.object({ badgeKey: z.enum(BADGE_KEYS), earnedAt: instant });

export const settingsSchema = z.object({
  themeColor: z.enum(COLOR_KEYS),
  themeTone: z.enum(TONES),
  calcDefaultRate: number(RATE_RULE),
  diagnosticsEnabled: z.boolean(),
  lastCategoryId: id,
  weekStart: z._default(z.enum(WEEK_STARTS), 'sunday'),
});

/** A book without its records, as both storage and backups hold it. */
export const userDetailsSchema = z.object({
  categories: z.pipe(
    z.array(categorySchema),
    z.transform((categories) =>
      withSortOrder(categories.sort((a, b) => a.sortOrder - b.sortOrder)),
    ),
  ),
  goals: z.array(goalSchema),
  badgeAwards: z.array(badgeAwardSchema),
  settings: settingsSchema,
});

export const deviceSchema = z.object({
  entitlement: orNull(
    z.object({
      isPro: z.boolean(),
      source: z.enum(PRO_SOURCES),
      verifiedAt: instant,
      productId: z.string(),
    }),
  ),
  lastExportAt: orNull(wallTime),
});
