import { deviceSchema, entitlementSchema, settingsSchema } from '@/lib/domain/schema';

import { parseOrNull, readField, readObjects } from './damagedText';

// An item is known by its fields, as the name of its list may be what is damaged.
const LISTS = {
  categories: ['iconKey', 'colorKey', 'sortOrder', 'isBuiltIn'],
  goals: ['emoji', 'targetYen', 'deadline', 'status'],
  badgeAwards: ['badgeKey'],
  heldItems: ['dueOn'],
  favorites: ['note'],
  dismissedHabits: ['amountYen'],
};

const fieldsOf = (text: string, shape: object) =>
  Object.fromEntries(Object.keys(shape).map((key) => [key, readField(text, key)]));

/** As much of a head as can be read, in the shape of its own version. */
export function recoverHead(stored: string | null | undefined) {
  const whole = parseOrNull(stored);
  const text = whole ? JSON.stringify(whole) : (stored ?? '');

  const lists: Record<string, unknown[]> = {};
  for (const item of readObjects(text)) {
    const [name] = Object.entries(LISTS).find(([, keys]) => keys.some((key) => key in item)) ?? [];
    if (name) (lists[name] ??= []).push(item);
  }

  const byMonth = (value: RegExp) =>
    Object.fromEntries(
      [...text.matchAll(new RegExp(String.raw`"(\d{4}-\d\d)":(${value.source})(?=[,}])`, 'g'))].map(
        ([, month, json]) => [month, parseOrNull(json)],
      ),
    );
  const pages: Record<string, string[]> = byMonth(/\["\w+"(?:,"\w+")*\]/);

  const version = readField(text, 'version');
  const isListWhole = (name: string) =>
    text.includes(`"${name}":${JSON.stringify(lists[name] ?? [])}`) ||
    // Version 1 had fewer lists.
    (version === 1 && !text.includes(`"${name}":`));

  return {
    areListsWhole: Object.keys(LISTS).every(isListWhole),
    isIndexWhole: text.includes(`"pages":${JSON.stringify(pages)},`),
    head: {
      version,
      pages,
      counts: byMonth(/\d+/) as Record<string, number>,
      book: { ...lists, settings: fieldsOf(text, settingsSchema.shape) },
      install: {
        ...fieldsOf(text, deviceSchema.shape),
        entitlement: fieldsOf(text, entitlementSchema.shape),
      },
    },
  };
}
