import { formatYen, groupDigits } from '@/lib/domain/money';

// Spelled out here because iOS has no compact number notation.
const MYRIADS = [
  [1e12, '兆'],
  [1e8, '億'],
  [1e4, '万'],
] as const;
const THOUSANDS = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** For the round values of a chart's scale: ¥1.5k, 2万円. */
export function compactYen(yen: number, language: string): string {
  if (language === 'ja') {
    const [size, name] = MYRIADS.find(([each]) => yen >= each) ?? [1, ''];
    return `${Number.isInteger(yen / size) ? groupDigits(yen / size) : yen / size}${name}円`;
  }
  const unit = THOUSANDS.find(([size]) => yen >= size);
  return unit ? `¥${yen / unit[0]}${unit[1]}` : formatYen(yen);
}

/** A round amount as it is said: ¥10,000, 1万円. */
export const spokenYen = (yen: number, language: string): string =>
  language === 'ja' ? compactYen(yen, language) : formatYen(yen);

/** An estimate for a sentence, to two figures: ¥1,000,000, 100万円. */
export const roughYen = (yen: number, language: string): string =>
  spokenYen(Number(yen.toPrecision(2)), language);

/** 69,871 as 6万9,871円. Empty under ¥10,000, where the digits already read that way. */
export function myriadReading(yen: number): string {
  if (yen < 1e4) return '';
  const groups = [...MYRIADS, [1, ''] as const].map(([size, name], index) => {
    const group = index === 0 ? Math.floor(yen / size) : Math.floor(yen / size) % 1e4;
    return group ? groupDigits(group) + name : '';
  });
  return `${groups.join('')}円`;
}
