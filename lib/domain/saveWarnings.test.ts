import { saveWarnings } from './saveWarnings';

test.each([
  [99_999, '2026-12-01', []],
  [100_000, null, ['large']],
  [480, '2026-11-30', ['beforeWindow']],
])('¥%i on %s asks about %j', (yen, day, warnings) => {
  expect(saveWarnings(yen, day, { historyStart: '2026-12-01' })).toEqual(warnings);
});
