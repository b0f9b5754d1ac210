import { countGraphemes } from 'unicode-segmenter/grapheme';

export const TEXT_LIMITS = { note: 60, categoryName: 20, goalName: 30, emoji: 1 } as const;

// One character can hold any number of combining marks, so storage needs a second bound.
const MAX_UNITS = 1000;

/** Counts what a person sees: 👨‍👩‍👧‍👦 is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit || (text.length <= MAX_UNITS && visibleLength(text) <= limit);

export function validateName(name: string, limit: number): 'nameEmpty' | 'nameTooLong' | null {
  if (!name.trim()) return 'nameEmpty';
  return fitsLength(name.trim(), limit) ? null : 'nameTooLong';
}

/** Upper case first, so that ß meets SS. */
export const foldName = (name: string): string =>
  name.normalize('NFKC').trim().toUpperCase().toLowerCase();
