import * as fc from 'fast-check';

import { decodePage, encodePage } from '@/lib/store/storage/pageCodec';
import { FAMILY, skipOn, TODAY } from '@/test/samples';

import { skipSchema } from './schema';

const EDGES = [
  ...[
    '',
    ' ',
    ' a',
    'a',
    'x'.repeat(36),
    'x'.repeat(37),
    'x'.repeat(60),
    'x'.repeat(61),
    FAMILY.repeat(60),
  ],
  ...[0.5, 1, -1, 9_999_999, 10_000_000, '480', null, true],
  ...[
    '2027-01-20T09:00:00',
    '2027-02-30T09:00:00',
    '2200-01-01T09:00:00',
    '2027-01-20T24:00:00',
    '2027-01-20 09:00',
  ],
  ...[
    '2027-01-20T09:00:00.000Z',
    '2027-01-20T09:00:00Z',
    '2027-13-20T09:00:00.000Z',
    '2200-01-01T00:00:00.000Z',
  ],
];

test('a stored row is accepted exactly when the record schema takes it as it is', () => {
  const base = skipOn(TODAY, 480, { updatedAt: '2027-01-21T00:00:00.000Z' });
  const verdicts = new Set();
  function expectAgreement(field, value) {
    const record = { ...base, [field]: value };
    const [stored] = decodePage(JSON.parse(encodePage([record])));
    const isTakenAsIs =
      JSON.stringify(skipSchema.safeParse(record).data) === JSON.stringify(record);
    expect({ field, value, stored }).toEqual({ field, value, stored: isTakenAsIs ? record : null });
    verdicts.add(`${field} ${isTakenAsIs}`);
  }

  for (const field of Object.keys(base)) EDGES.forEach((value) => expectAgreement(field, value));
  expect(verdicts.size).toBe(2 * Object.keys(base).length);
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(base)),
      fc.string({ unit: 'binary' }),
      expectAgreement,
    ),
  );
});
