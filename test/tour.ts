import { tap } from './browser';
import { goalOf, history, PRO, skipOn, TODAY } from './samples';

/** Three years of use or, with a smaller `count`, the same kinds of thing in less. */
export const lived = (japanese, { count = 2400, days = 1096 } = {}) => ({
  entitlement: PRO,
  skips: [
    ...history(count, { days, japanese, goalId: 'trip' }),
    skipOn('2027-01-12', 38_000, {
      categoryId: 'shopping',
      note: japanese ? 'ヘッドホン' : 'Headphones',
    }),
    skipOn(TODAY, 480, { goalId: 'trip' }),
  ],
  goals: [
    goalOf({
      name: japanese ? '京都旅行' : 'Trip to Kyoto',
      targetYen: 120_000,
      deadline: '2027-11-01',
      isDefault: true,
    }),
    goalOf({
      id: 'desk',
      name: japanese ? '新しいデスク' : 'Standing desk',
      emoji: '🪑',
      targetYen: 48_000,
    }),
  ],
  favorites: [
    {
      id: 'lunch',
      amountYen: 1200,
      categoryId: 'eating-out',
      note: japanese ? 'お弁当を作った' : 'Packed lunch',
    },
  ],
  heldItems: [
    {
      id: 'shoes',
      amountYen: 12_800,
      categoryId: 'shopping',
      name: japanese ? 'スニーカー' : 'Sneakers',
      dueOn: TODAY,
    },
    { id: 'game', amountYen: 7980, categoryId: 'other', name: null, dueOn: '2027-01-27' },
  ],
});

const RECORD = '/record?amount=480&category=cafe';

const stop = (name, path, taps, shows) => ({ name, path, taps, shows });
const withData = (...fields) => ({ ...stop(...fields), needsData: true });

/** Every screen and dialog: a path, the test ids to tap, and what it then shows with English data. */
export const STOPS = [
  stop('home', '/', [], {
    'later-card': /Sneakers/,
    'top-goal': /Trip to Kyoto/,
    'repeat-chip': /Packed lunch/,
  }),
  stop('record', RECORD, [], { 'record-amount': '¥480', 'category-chip-cafe': /Café/ }),
  stop('record-sum', RECORD, ['pad-minus', 'pad-1', 'pad-00', 'record-yesterday', 'record-pin'], {
    'record-sum': '480 − 100',
    'record-amount': '¥380',
  }),
  stop('record-note', RECORD, ['record-note-open'], { sheet: /0\/60/ }),
  stop('record-category', RECORD, ['category-new', 'category-save'], {
    'category-error': 'Enter a name.',
  }),
  withData('record-goal', RECORD, ['record-goal'], { 'goal-chip-desk': /Standing desk/ }),
  stop('record-large', '/record?amount=9999999', ['record-save'], { dialog: /Save ¥9,999,999\?/ }),
  withData('record-edit', '/history', ['history-row'], { sheet: /Edit record/ }),
  stop('chips', '/chips', [], { 'chip-row': /¥1,200Packed lunch/ }),
  stop('history', '/history', [], { 'history-list': /Today/ }),
  stop('history-month', '/history', ['month-2026-12', 'filter-cafe'], {
    'history-clear': /December 2026 · Café/,
  }),
  stop('breakdown', '/categories', [], {
    'period-name': 'January 2027',
    'share-shopping': /Shopping/,
  }),
  stop('category', '/category/cafe', [], {
    'category-total': /^¥[1-9]/,
    'trend-month': /January 2027/,
  }),
  withData('category-month', '/category/cafe', ['trend-records'], { 'history-row': /¥/ }),
  withData('category-select', '/category/cafe', ['category-select', 'category-row'], {
    'category-selected': /^1 record/,
  }),
  withData(
    'category-move',
    '/category/cafe',
    ['category-select', 'category-row', 'category-move', 'replace-with-snacks'],
    { 'merge-preview': /moves to Snacks/ },
  ),
  stop('categories', '/settings/categories', [], { 'category-row-cafe': /Café/ }),
  stop('categories-arrows', '/settings/categories', ['category-reorder'], {
    'category-reorder': 'Done',
  }),
  stop('category-form', '/settings/category?id=cafe', [], { 'category-preview': /Café/ }),
  stop('category-new', '/settings/category', ['preset-taxi'], { 'category-preview': /Taxi/ }),
  withData('category-icons', '/settings/category', ['icon-open', 'icon-taxi'], {
    'icon-open': /Taxi/,
  }),
  withData(
    'category-merge',
    '/settings/category?id=cafe',
    ['category-delete', 'replace-with-snacks'],
    { 'merge-preview': /move to Snacks/ },
  ),
  stop('calculator', '/calculator', [], { 'calc-result': '¥675' }),
  stop('calculator-table', '/calculator', ['calc-monthly', 'calc-table-open'], {
    'calc-table-row': '1¥6,000¥6,083',
  }),
  stop('calculator-pace', '/calculator', ['calc-mode-pace'], {
    'pace-one-offs': /¥38,000 Headphones/,
  }),
  stop('calculator-target', '/calculator', ['calc-mode-target'], { 'target-monthly': '¥7,157' }),
  withData('calculator-goal', '/goal/trip', ['goal-outlook'], { 'target-status': 'On track' }),
  stop('later', '/calculator', ['calc-later'], { 'later-wait-3': '3 days' }),
  stop('goals', '/goals', [], { 'goal-card': /Trip to Kyoto/ }),
  stop('goal', '/goal/trip', [], { 'goal-outlook': /a month meets the deadline/ }),
  stop('goal-form', '/goal-form', ['goal-save'], { 'goal-error': 'Enter a name.' }),
  stop('badges', '/badges', [], { 'badge-count-1': /Earned Jan 20, 2027/ }),
  withData('share-goal', '/share?goal=trip', [], { 'share-card': /Trip to Kyoto/ }),
  withData('share-record', '/history', ['history-row', 'record-share'], {
    'share-card': /Skipped: /,
  }),
  stop('settings', '/settings', [], { 'settings-backup': /No export yet/ }),
  stop('theme', '/settings/theme', [], { 'tone-vivid': 'Vivid' }),
  stop('backup', '/settings/backup', [], { 'backup-last': 'No export yet' }),
  stop('erase', '/settings/backup', ['erase-open'], { dialog: /Delete all data\?/ }),
  stop('about', '/settings/about', [], { 'about-privacy': /Privacy policy/ }),
  stop('privacy', '/settings/privacy', [], { 'privacy-section': /We collect nothing/ }),
  stop('paywall', '/paywall', [], { 'paywall-active': /Thank you/ }),
  stop('toast', RECORD, ['record-save'], { toast: /Saved ¥480 · Café.*to Trip to Kyoto/ }),
  withData('goal-reached', '/record?amount=48000&goal=desk', ['record-save'], {
    'goal-reached': /You reached 🪑 Standing desk!/,
  }),
];

/** Resolves when the screen is drawn and has stopped moving. */
export async function visit(page, url, { path, taps = [] }) {
  await page.goto(url + path);
  await page.locator('[role=heading]').first().waitFor({ state: 'attached' });
  for (const id of taps) await tap(page.getByTestId(id).filter({ visible: true }).first());
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(600);
}
