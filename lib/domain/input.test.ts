import { FAMILY } from '@/test/samples';

import { AMOUNT_RULE, RATE_RULE, YEARS_RULE } from './growth';
import { formatYen } from './money';
import { parseNumber, regroupDigits } from './parseNumber';
import { fitsLength, isEmoji, visibleLength } from './text';

test.each([
  ['４８０', 480],
  ['￥１，２００円', 1200],
  ['7,000', 7000],
  ['\u3000¥ 9,999,999 ', 9_999_999],
  ['007', 7],
  ['3万', 30_000],
  ['１．５万円', 15_000],
  ['0.0007万', 7],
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
  ['500%', 'notNumber'],
  ['10年', 'notNumber'],
  ['1.00001万', 'notWhole'],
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

test('yen is grouped in threes', () => {
  expect([0, 999, 1200, 41_972_901_242_807].map(formatYen)).toEqual([
    '¥0',
    '¥999',
    '¥1,200',
    '¥41,972,901,242,807',
  ]);
});

test('length counts what a person sees, within a bound on units', () => {
  const note = 'あ'.repeat(59) + FAMILY;
  expect(visibleLength(note)).toBe(60);
  expect(fitsLength(note, 60)).toBe(true);
  expect(fitsLength(`${note}あ`, 60)).toBe(false);
  expect(fitsLength(`e${'\u0301'.repeat(1000)}`, 60)).toBe(false);
});

test('each field reads its own unit only', () => {
  expect([
    parseNumber('10年', YEARS_RULE),
    parseNumber('10円', YEARS_RULE),
    parseNumber('¥3', RATE_RULE),
  ]).toEqual([{ value: 10 }, { error: 'notNumber' }, { error: 'notNumber' }]);
});

test.each([
  ['100', '1000', '1,000'],
  ['1,000,000', '1,000,00', '100,000'],
  ['1,000,000', '1,0500,000', '10,500,000'],
  ['10,500', '0,500', '0500'],
  ['0500', '20500', '20,500'],
  ['38,000', '3,5', '3,5'],
  ['3,5', '3,55', '3,55'],
  ['3', '3万', '3万'],
  ['３００', '３０００', '３０００'],
])('editing %s into %s shows %s', (previous, text, shown) => {
  expect(regroupDigits(previous, text)).toBe(shown);
});

test('an emoji is one picture', () => {
  expect(['🎯', '✈️', FAMILY, '🇯🇵', '1️⃣', 'A', '1', 'あ', '', '🎯🎯'].filter(isEmoji)).toEqual([
    '🎯',
    '✈️',
    FAMILY,
    '🇯🇵',
    '1️⃣',
  ]);
});
