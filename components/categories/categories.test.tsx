import { fireEvent, screen } from 'expo-router/testing-library';

import { all, one, openApp, settle, shows, storedHead, tap, type } from '@/test/phone';
import { skipOn, TODAY, withOwnCategories } from '@/test/samples';

const other = (day, yen) => skipOn(day, yen, { categoryId: 'other' });

test('ticked records move to a new category, in one change that Undo takes back', async () => {
  const { rows } = await openApp('/category/other', {
    skips: [other('2026-01-01', 1), other('2027-01-10', 900), other(TODAY, 1800)],
  });
  await tap('category-select', 'category-select-all');
  shows({ 'category-selected': '2 records · ¥2,700' });
  await tap('category-row', 'category-move', 'category-new', 'preset-taxi');
  shows({ 'merge-preview': '1 record, ¥900 moves to Taxi' });
  await tap('category-move-confirm');
  shows({ 'category-total': '¥1,801', toast: /1 record moved to Taxi/ });
  await tap('toast-undo');
  shows({ 'category-total': '¥2,701' });
  expect(storedHead(rows).book.categories).toHaveLength(7);
});

test('a ready-made category fills name, colour and icon, and is not offered twice', async () => {
  const { rows } = await openApp('/record', { categories: withOwnCategories(1, () => 'たばこ') });
  await tap('category-new');
  expect([all(/^preset-/).length, all('preset-tobacco').length]).toEqual([11, 0]);
  await tap('preset-taxi', 'category-save');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Taxi/);
  expect(storedHead(rows).book.categories.at(-1)).toMatchObject({
    name: 'Taxi',
    iconKey: 'taxi',
    colorKey: 'orange',
  });
});

test('a category’s page records with no recent skip, and puts favourites first', async () => {
  const favorites = [{ id: 'tea', amountYen: 300, categoryId: 'cafe', note: 'Tea' }];
  await openApp('/category/cafe', { skips: [skipOn('2026-01-01')], favorites });
  await tap('category-record', 'pad-5', 'record-save');
  expect(all(/^category-(favorite|usual)$/).map(({ props }) => props.testID)).toEqual([
    'category-favorite',
    'category-usual',
  ]);
  await tap('category-favorite');
  shows({ 'category-total': '¥785' });
});

test('a bar gives its month’s figures, and its records have a way back', async () => {
  await openApp('/category/cafe', {
    skips: [skipOn('2026-12-05'), skipOn('2026-12-06'), skipOn(TODAY, 1)],
  });
  for (const actionName of ['decrement', 'activate'])
    fireEvent(one('category-chart'), 'accessibilityAction', { nativeEvent: { actionName } });
  shows({ 'trend-month': 'December 2026¥960 · 2 skips' });
  await tap('trend-records');
  expect(all('history-row')).toHaveLength(2);
  await tap('back');
  expect(screen).toHavePathname('/category/cafe');
});

test('Breakdown compares the same days, and names a touched slice', async () => {
  const skips = [
    skipOn('2026-12-20', 100),
    skipOn('2026-12-21', 5000),
    other('2026-12-01', 300),
    skipOn(TODAY, 750),
    other(TODAY, 250),
  ];
  await openApp('/categories', { skips });
  shows({ 'share-cafe': /↑ ¥650 more saved/, 'share-other': /↓ ¥50 lighter/ });
  fireEvent(one('donut'), 'pressIn', { nativeEvent: { locationX: 40, locationY: 40 } });
  await tap('donut');
  shows({ 'donut-caption': 'Other · 25%', 'insight-total': '¥250' });
});

test('a hidden category is marked on its page, in filters and as a target', async () => {
  const categories = withOwnCategories(0).map((each) => ({
    ...each,
    hidden: each.id === 'snacks',
  }));
  await openApp('/history', {
    categories,
    skips: [skipOn(TODAY), skipOn(TODAY, 1, { categoryId: 'snacks' })],
  });
  shows({ 'filter-snacks': /Snacks \(hidden\)/ });
  await tap('tab-home');
  await settle();
  await tap('top-snacks');
  shows({ 'category-hidden': /^Hidden/ });
  await tap('back', 'top-cafe', 'category-edit', 'category-delete');
  shows({ 'replace-with-snacks': /Snacks \(hidden\)/ });
});

test('in Japanese, カフェ can be renamed Café, and a name must show something', async () => {
  await openApp('/settings/categories', { language: 'ja' });
  await tap('category-row-cafe');
  await type('category-name', '\u200B');
  await tap('category-save');
  shows({ 'category-error': '名前を入れてください。' });
  await type('category-name', 'Café');
  await tap('category-save');
  shows({ 'category-row-cafe': /Café/ });
});

test('imported names that look alike or blank are told apart', async () => {
  await openApp('/record', {
    language: 'ja',
    categories: withOwnCategories(2, (index) => ['カフェ', '\u200B'][index]),
  });
  shows({
    'category-chip-cafe': /カフェ$/,
    'category-chip-own-0': /カフェ \(2\)/,
    'category-chip-own-1': /名前なし/,
  });
});

test.each(['a%20b', '..', 'index', 'a/b?c#d'])(
  'the id %s opens its own page and its records',
  async (id) => {
    const categories = withOwnCategories(1).map((each) =>
      each.id === 'own-0' ? { ...each, id } : each,
    );
    await openApp('/categories', { categories, skips: [skipOn(TODAY, 7, { id, categoryId: id })] });
    await tap(`share-${id}`);
    shows({ 'category-total': '¥7' });
    await tap('category-row');
    shows({ 'record-amount': '¥7' });
  },
);

test('Breakdown opens a category on its month, with no 0% and nothing compared with an empty period', async () => {
  await openApp('/categories', { skips: [skipOn('2026-12-05'), other('2026-12-06', 200_000)] });
  await tap('period-earlier');
  shows({ 'share-cafe': /1 skip<1%$/ });
  await tap('share-cafe');
  shows({ 'trend-month': 'December 2026¥480 · 1 skip' });
});

test('History filtered to a category records to it', async () => {
  await openApp('/history', { skips: [skipOn(TODAY)] });
  await tap('filter-cafe', 'history-record-open', 'pad-5', 'record-save');
  shows({ 'history-total': '¥485' });
});

test('with every record in one category, Home still leads to its page', async () => {
  await openApp('/', { skips: [other(TODAY, 900)] });
  expect(all('top-other')).toHaveLength(0);
  await tap('insight-open', 'share-other');
  shows({ 'category-total': '¥900' });
});

test('leaving a new category in Move goes back to the list, and keeps the name', async () => {
  await openApp('/category/other', { skips: [other(TODAY, 900)] });
  await tap('category-select', 'category-row', 'category-move', 'category-new');
  await type('category-name', 'Tax');
  await tap('question-cancel', 'replace-with-snacks');
  shows({ 'merge-preview': /to Snacks$/ });
  await tap('category-new');
  shows({ 'merge-preview': /to Tax$/ });
});

test('a category opened on an old month has that month among its bars', async () => {
  await openApp('/category/cafe?month=2025-03', {
    skips: [skipOn('2025-02-05', 200), skipOn('2025-03-05', 700)],
  });
  shows({ 'trend-month': 'March 2025¥700 · 1 skip' });
  for (const actionName of ['decrement', 'activate'])
    fireEvent(one('category-chart'), 'accessibilityAction', { nativeEvent: { actionName } });
  shows({ 'trend-month': 'February 2025¥200 · 1 skip' });
});
