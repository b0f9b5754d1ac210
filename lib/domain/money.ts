export const MAX_AMOUNT = 9_999_999;
export const MAX_TARGET = 999_999_999;

export const isAmount = (yen: number): boolean =>
  Number.isInteger(yen) && yen >= 1 && yen <= MAX_AMOUNT;

export const groupDigits = (value: number | string): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number): string => `¥${groupDigits(yen)}`;
