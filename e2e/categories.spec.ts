import { PRO, skipOn, TODAY } from '@/test/samples';

import { expect, test } from './app';

const skips = [
  skipOn('2026-12-05', 480),
  skipOn('2026-12-28', 480),
  skipOn('2027-01-19', 520),
  skipOn(TODAY, 200, { categoryId: 'snacks' }),
];

async function expectOrder(app, names) {
  await app.go('/record');
  await expect(app.one('pad-1')).toBeVisible();
  const chips = await app.all(/^category-chip-/).allInnerTexts();
  expect(chips.slice(0, names.length).map((text) => text.split('\n').at(-1))).toEqual(names);
}

test('add and rename', async ({ app, page }) => {
  await app.open('/settings/categories', { entitlement: PRO });
  await app.tap('category-add', 'category-save');
  await app.shows({ 'category-error': 'Enter a name.' });
  await app.one('category-name').fill(' Taxi ');
  await app.shows({ 'category-preview': /Taxi/ });
  await app.tap('colour-green', 'icon-open', 'icon-taxi', 'category-save', 'category-row-cafe');
  await app.one('category-name').fill('Coffee');
  await app.tap('category-save');
  await app.shows({ 'category-row-cafe': /Coffee/ });
  await page.reload();
  await expectOrder(app, [
    'Convenience store',
    'Coffee',
    'Eating out',
    'Subscription',
    'Snacks',
    'Shopping',
    'Other',
    'Taxi',
  ]);
});

test('drag, then move with the buttons', async ({ app, page }) => {
  await app.open('/settings/categories');
  // The list takes a drag only once it has measured its rows, and gives no sign of that.
  await expect(async () => {
    await app.drag(app.one('category-handle-eating-out'), 0, -150);
    await expect
      .poll(async () => String((await app.stored())['savings:head']), { timeout: 2000 })
      .toContain('"categories":[{"id":"eating-out"');
  }).toPass();
  await expectOrder(app, ['Eating out', 'Convenience store', 'Café']);
  await app.go('/settings/categories');
  await app.tap('category-reorder', 'category-down-eating-out', 'category-up-subscription');
  await expect(page.getByLabel('Move up: Convenience store')).toBeDisabled();
  await expect
    .poll(async () => (await app.stored())['savings:head'])
    .toMatch(/"id":"subscription".*"id":"cafe"/);
  await expectOrder(app, ['Convenience store', 'Eating out', 'Subscription', 'Café']);
});

test('a hidden category leaves the sheet, but stays on its records', async ({ app, page }) => {
  await app.open('/settings/categories', { skips });
  await app.tap('category-row-snacks', 'category-hide', 'category-save');
  await app.shows({ 'hidden-categories': /Snacks/ });
  await page.reload();
  await app.shows({ 'hidden-categories': /Snacks1 record · ¥200/ });
  await expectOrder(app, ['Convenience store', 'Café', 'Eating out', 'Subscription', 'Shopping']);
  await app.go('/history');
  await app.tap('history-row');
  await expect(app.one('category-chip-snacks')).toBeChecked();
});

test('a merge is previewed, undone and redone', async ({ app, page }) => {
  await app.open('/settings/categories', { skips });
  const merge = async () => {
    await app.tap('category-row-cafe', 'category-delete');
    await expect(app.one('category-delete-confirm')).toBeDisabled();
    await app.tap('replace-with-snacks');
    await app.shows({ 'merge-preview': '3 records, ¥1,480 move to Snacks' });
    await app.tap('category-delete-confirm');
    await app.shows({ 'category-row-cafe': [], 'category-row-snacks': /4 records · ¥1,680/ });
  };
  await merge();
  await app.tap('toast-undo');
  await app.shows({ toast: [] });
  await page.reload();
  await app.shows({ 'category-row-cafe': /3 records · ¥1,480/ });
  await merge();
  await page.reload();
  await app.shows({ 'category-row-cafe': [], 'category-row-snacks': /4 records/ });
});

test('a move and its Undo each survive a reload', async ({ app, page }) => {
  await app.open('/category/cafe', { skips });
  const move = async () => {
    await app.tap('category-select', 'category-select-all', 'category-row', 'category-move');
    await app.tap('replace-with-snacks');
    await app.shows({ 'merge-preview': '2 records, ¥960 move to Snacks' });
    await app.tap('category-move-confirm');
    await app.shows({ 'category-total': '¥520' });
  };
  await move();
  await app.tap('toast-undo');
  await app.shows({ toast: [] });
  await page.reload();
  await app.shows({ 'category-total': '¥1,480' });
  await move();
  await app.go('/category/snacks');
  await app.shows({ 'category-total': '¥1,160', 'category-count': '3' });
});

test('nothing is left pointing at a deleted category', async ({ app }) => {
  await app.open('/history', { skips });
  await app.tap(
    'filter-cafe',
    'tab-home',
    'top-cafe',
    'category-edit',
    'category-delete',
    'replace-with-snacks',
    'category-delete-confirm',
  );
  await app.shows({ 'total-all': '¥1,680', 'repeat-chip': [/¥480Snacks/] });
  await app.tap('tab-history');
  await app.shows({ 'history-total': '¥1,680', 'history-clear': [] });
});

test('Breakdown ranks a period, steps back, and leads to a category', async ({ app }) => {
  await app.open('/', { skips });
  await app.tap('insight-open');
  await app.shows({ 'insight-total': '¥720', 'share-percent': ['72%', '28%'] });
  await app.tap('period-earlier');
  await app.shows({ 'period-name': 'December 2026', 'insight-total': '¥960' });
  await expect(app.one('period-earlier')).toBeDisabled();
  await app.tap('share-cafe');
  await app.shows({
    'category-total': '¥1,480',
    'category-count': '3',
    'category-average': '¥493',
    'category-this-month': '¥520',
    'category-last-month': '¥480',
  });
  await app.tap('category-usual');
  await app.shows({ 'category-total': '¥1,960' });
  await app.tap('toast-dismiss', 'category-all');
  await app.shows({ 'history-clear': /Café/, 'history-total': '¥1,960' });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('recolouring a built-in leaves it translatable', async ({ app }) => {
    await app.open('/settings/category?id=cafe');
    await expect(app.one('category-name')).toHaveValue('カフェ');
    await app.tap('colour-red', 'category-save');
    await app.shows({ toast: /カテゴリを保存しました/ });
    expect((await app.stored())['savings:head']).toContain(
      '"name":"Café","iconKey":"coffee","colorKey":"red"',
    );
  });
});
