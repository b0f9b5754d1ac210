import { groupDigits } from './money';

export type NumberError = 'empty' | 'notNumber' | 'notWhole' | 'tooPrecise' | 'outOfRange';
export type ParsedNumber =
  { value: number; error?: undefined } | { value?: undefined; error: NumberError };
export type NumberRule = { unit: keyof typeof UNITS; min: number; max: number; decimals: 0 | 2 };

// Not NFKC, which would read ① and ² as digits.
const halfWidth = (text: string) =>
  text.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));

// Commas count only as thousands marks: "3,5" is refused rather than read as 35.
const NUMBER = String.raw`(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d*))?\s*`;

const UNITS = {
  yen: new RegExp(`^[¥￥]?\\s*${NUMBER}(万)?円?$`),
  percent: new RegExp(`^${NUMBER}%?$`),
  years: new RegExp(`^${NUMBER}年?$`),
};

export function parseNumber(text: string, { unit, min, max, decimals }: NumberRule): ParsedNumber {
  const typed = halfWidth(text).trim();
  if (!typed) return { error: 'empty' };

  const [, whole = '', fraction = '', myriad] = UNITS[unit].exec(typed) ?? [];
  if (!whole && !fraction) return { error: 'notNumber' };
  const exponent = myriad ? 4 : 0;
  if (fraction.length > decimals + exponent) return { error: decimals ? 'tooPrecise' : 'notWhole' };

  const value = Number(`${whole.replace(/,/g, '')}.${fraction}0e${exponent}`);
  return value < min || value > max ? { error: 'outOfRange' } : { value };
}

const WELL_GROUPED = /^(\d*|[1-9]\d{0,2}(,\d{3})+)$/;

/** Puts the commas right after an edit to a plain amount. Anything else stays as it was typed. */
export function regroupDigits(previous: string, text: string): string {
  const shorter = Math.min(previous.length, text.length);
  let [start, end] = [0, 0];
  while (start < shorter && previous[start] === text[start]) start++;
  while (end < shorter - start && previous.at(-1 - end) === text.at(-1 - end)) end++;
  const inserted = text.slice(start, text.length - end);
  if (!WELL_GROUPED.test(previous) || /\D/.test(inserted)) return text;

  const digits = text.replace(/,/g, '');
  // Leading zeros wait for the digit that is about to go before them.
  return digits.startsWith('0') ? digits : groupDigits(digits);
}
