import { countGraphemes } from 'unicode-segmenter/grapheme';

export const TEXT_LIMITS = { note: 60, categoryName: 20, goalName: 30, emoji: 1 } as const;

// One character can hold any number of combining marks, so storage needs a second bound.
const MAX_UNITS = 1000;

/** Counts what a person sees: 👨‍👩‍👧‍👦 is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit || (text.length <= MAX_UNITS && visibleLength(text) <= limit);

// Control and format characters, variation selectors, and the fillers that draw as nothing.
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Variation_Selector}\u034F\u115F\u1160\u2800\u3164\uFFA0]/gu;

export const visibleText = (text: string): string => text.replace(INVISIBLE, '').trim();

/** A note as it is stored: trimmed, and null if it shows nothing. */
export const noteFrom = (text: string): string | null => (visibleText(text) ? text.trim() : null);

export function validateName(name: string, limit: number): 'nameEmpty' | 'nameTooLong' | null {
  if (!visibleText(name)) return 'nameEmpty';
  return fitsLength(name.trim(), limit) ? null : 'nameTooLong';
}

/** Upper case first, so that ß meets SS. */
export const foldName = (name: string): string =>
  name.normalize('NFKC').trim().toUpperCase().toLowerCase();

/** The same for any two names that a person could not tell apart. */
export const nameAsSeen = (name: string): string => foldName(visibleText(name));

/** The name, or the first of `name (2)`, `name (3)` … that is not in `taken`, which it joins. */
export function claimName(name: string, taken: Set<string>): string {
  let candidate = name;
  for (let number = 2; taken.has(nameAsSeen(candidate)); number++)
    candidate = `${name} (${number})`;
  taken.add(nameAsSeen(candidate));
  return candidate;
}

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|\u20E3/u;

export const isEmoji = (text: string): boolean =>
  EMOJI.test(text) && fitsLength(text, TEXT_LIMITS.emoji);

// Kanji numerals are letters to Unicode. These are the plain, formal and Chinese forms.
const NUMERAL =
  /[\p{N}零一二三四五六七八九十廿卅百千万億兆壱壹弐貳参參肆伍陸漆捌玖拾佰仟阡萬亿两兩]/u;

export const hasNumeral = (text: string): boolean => NUMERAL.test(text);
