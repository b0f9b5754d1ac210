export type NumberError = 'empty' | 'notNumber' | 'notWhole' | 'tooPrecise' | 'outOfRange';
export type ParsedNumber =
  { value: number; error?: undefined } | { value?: undefined; error: NumberError };
export type NumberRule = { min: number; max: number; decimals: 0 | 2 };

// Not NFKC, which would read ① and ² as digits.
const halfWidth = (text: string) =>
  text.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));

// Commas count only as thousands marks: "3,5" is refused rather than read as 35.
const NUMBER = /^[¥￥]?\s*(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d*))?\s*[円%]?$/;

export function parseNumber(text: string, { min, max, decimals }: NumberRule): ParsedNumber {
  const typed = halfWidth(text).trim();
  if (!typed) return { error: 'empty' };
  const [, whole = '', fraction = ''] = NUMBER.exec(typed) ?? [];
  if (!whole && !fraction) return { error: 'notNumber' };
  if (fraction.length > decimals) return { error: decimals ? 'tooPrecise' : 'notWhole' };
  const value = Number(`${whole.replace(/,/g, '')}.${fraction}0`);
  return value < min || value > max ? { error: 'outOfRange' } : { value };
}
