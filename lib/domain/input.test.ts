import { FAMILY } from '@/test/samples';

import { AMOUNT_RULE, RATE_RULE } from './growth';
import { applyPadKey, formatYen, maskYen } from './money';
import { parseNumber } from './parseNumber';
import { fitsLength, visibleLength } from './text';

test.each([
  ['４８０', 480],
  ['￥１，２００円', 1200],
  ['7,000', 7000],
  ['\u3000¥ 9,999,999 ', 9_999_999],
  ['007', 7],
])('the amount %p reads as %d', (text, value) => {
  expect(parseNumber(text, AMOUNT_RULE)).toEqual({ value });
});

test.each([
  ['３．５％', 3.5],
  ['0', 0],
  ['.25', 0.25],
  ['3.', 3],
  ['15.00', 15],
])('the rate %p reads as %d', (text, value) => {
  expect(parseNumber(text, RATE_RULE)).toEqual({ value });
});

test.each([
  ['1e3', 'notNumber'],
  ['あ', 'notNumber'],
  ['-5', 'notNumber'],
  ['3,5', 'notNumber'],
  ['0,500', 'notNumber'],
  ['5²', 'notNumber'],
  ['1 200', 'notNumber'],
  ['¥', 'notNumber'],
  ['1.5', 'notWhole'],
  ['1.000', 'notWhole'],
  [' ', 'empty'],
  ['0', 'outOfRange'],
  ['10000000', 'outOfRange'],
])('the amount %p is refused as %s', (text, error) => {
  expect(parseNumber(text, AMOUNT_RULE)).toEqual({ error });
});

test('a rate has two decimals and stops at 15', () => {
  expect(parseNumber('3.125', RATE_RULE).error).toBe('tooPrecise');
  expect(parseNumber('15.01', RATE_RULE).error).toBe('outOfRange');
});

test('the pad drops leading zeros and refuses an eighth digit', () => {
  expect(['0', '00', '4', '8', '00', 'delete'].reduce(applyPadKey, 0)).toBe(480);
  expect(applyPadKey(480, 'clear')).toBe(0);
  expect(applyPadKey(999_999, '9')).toBe(9_999_999);
  expect(applyPadKey(999_999, '00')).toBeNull();
  expect(applyPadKey(1_000_000, '0')).toBeNull();
});

test('yen is grouped in threes, and masked however it is written', () => {
  expect([0, 999, 1200, 41_972_901_242_807].map(formatYen)).toEqual([
    '¥0',
    '¥999',
    '¥1,200',
    '¥41,972,901,242,807',
  ]);
  expect(maskYen('¥10,000 saved, 5万円の旅, ￥３００ in 7 days')).toBe(
    '¥••• saved, ¥•••の旅, ¥••• in 7 days',
  );
});

test('length counts what a person sees, within a bound on units', () => {
  const note = 'あ'.repeat(59) + FAMILY;
  expect(visibleLength(note)).toBe(60);
  expect(fitsLength(note, 60)).toBe(true);
  expect(fitsLength(`${note}あ`, 60)).toBe(false);
  expect(fitsLength(`e${'\u0301'.repeat(1000)}`, 60)).toBe(false);
});
