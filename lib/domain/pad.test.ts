import * as fc from 'fast-check';

import { applyPadKey, padEntry, padSumText, padTotal, withOfferedAmount } from './pad';

const KEYS = { '+': 'plus', '-': 'minus', '<': 'delete', C: 'clear', Z: '00' };
const type = (keys, entry = padEntry(0)) =>
  [...keys].reduce((old, key) => applyPadKey(old, KEYS[key] ?? key), entry);

test.each([
  ['0Z48Z<', 480, ''],
  ['524+117+212', 853, '524 + 117 + 212'],
  ['12Z-450', 750, '1,200 − 450'],
  ['480+', 480, '480 +'],
  ['480+-80', 400, '480 − 80'],
  ['480+<', 480, ''],
  ['480+5<<<', 48, ''],
  ['-+5', 5, ''],
  ['1-2', -1, '1 − 2'],
  ['480+5C', 0, ''],
])('%s is %d', (keys, total, text) => {
  expect([padTotal(type(keys)), padSumText(type(keys))]).toEqual([total, text]);
});

test('an eighth digit and a twenty-first term are refused', () => {
  expect([padTotal(type('9999999')), type('999999Z'), type('10000000')]).toEqual([
    9_999_999,
    'tooManyDigits',
    'tooManyDigits',
  ]);
  expect(type('1+'.repeat(20))).toBe('tooManyTerms');
});

test('a digit replaces an offered amount, and an operator keeps it', () => {
  const offered = withOfferedAmount(padEntry(0), 480);
  expect(['5', '55', '+5', '<'].map((keys) => padTotal(type(keys, offered)))).toEqual([
    5, 55, 485, 48,
  ]);
  expect(padTotal(withOfferedAmount(type('12Z-'), 450))).toBe(750);
});

test('any sum comes to what arithmetic gives', () => {
  const terms = fc.array(
    fc.tuple(fc.constantFrom('+', '-'), fc.integer({ min: 1, max: 9_999_999 })),
    { maxLength: 19 },
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_999 }), terms, (first, rest) => {
      expect(padTotal(type(first + rest.flat().join('')))).toBe(
        rest.reduce((sum, term) => sum + Number(term.join('')), first),
      );
    }),
  );
});
