export const MAX_AMOUNT = 9_999_999;
export const MAX_TARGET = 999_999_999;
/** From here up a typo would earn badges that are never revoked, so saving asks first. */
export const LARGE_AMOUNT = 100_000;

export const isAmount = (yen: number): boolean =>
  Number.isInteger(yen) && yen >= 1 && yen <= MAX_AMOUNT;

export const groupDigits = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number): string => `¥${groupDigits(yen)}`;

const YEN_FIGURE = /[¥￥]\s*[\d０-９][\d０-９,，.]*[万億kKM]?|[\d０-９][\d０-９,，.万億千]*円/g;

export const maskYen = (text: string): string => text.replace(YEN_FIGURE, '¥•••');

export type PadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '00' | 'delete' | 'clear';

/** The amount after a key, or null where the key would add an eighth digit. */
export function applyPadKey(yen: number, key: PadKey): number | null {
  if (key === 'clear') return 0;
  if (key === 'delete') return Math.floor(yen / 10);
  const next = Number(`${yen}${key}`);
  return next > MAX_AMOUNT ? null : next;
}
