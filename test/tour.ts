import { goalOf, history, PRO } from './samples';

/** Three years of use. */
export const lived = (japanese, entitlement = PRO) => ({
  entitlement,
  skips: history(2400, { days: 1096, japanese, goalId: 'trip' }),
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
});

/** Every screen and dialog: a path, then the test ids to tap. `needsData` ones have no empty form. */
export const STOPS = [
  { name: 'home', path: '/' },
  { name: 'record', path: '/record?amount=480&category=cafe' },
  { name: 'record-note', path: '/record?amount=480', taps: ['record-note-open'] },
  { name: 'record-category', path: '/record?amount=480', taps: ['category-new', 'category-save'] },
  { name: 'record-goal', path: '/record?amount=480', taps: ['record-goal'], needsData: true },
  { name: 'record-large', path: '/record?amount=9999999', taps: ['record-save'] },
  { name: 'record-edit', path: '/history', taps: ['history-row'], needsData: true },
  { name: 'history', path: '/history' },
  { name: 'history-month', path: '/history', taps: ['month-2026-12', 'filter-cafe'] },
  { name: 'insight', path: '/categories' },
  { name: 'category', path: '/category/cafe' },
  { name: 'categories', path: '/settings/categories' },
  { name: 'categories-arrows', path: '/settings/categories', taps: ['category-reorder'] },
  { name: 'category-form', path: '/settings/category?id=cafe' },
  { name: 'category-icons', path: '/settings/category', taps: ['icon-open'], needsData: true },
  {
    name: 'category-merge',
    path: '/settings/category?id=cafe',
    taps: ['category-delete', 'replace-with-snacks'],
    needsData: true,
  },
  { name: 'calculator', path: '/calculator' },
  { name: 'calculator-table', path: '/calculator', taps: ['calc-table-open'] },
  { name: 'calculator-pace', path: '/calculator', taps: ['calc-mode-pace'] },
  { name: 'calculator-target', path: '/calculator', taps: ['calc-mode-target'] },
  { name: 'goals', path: '/goals' },
  { name: 'goal', path: '/goal/trip' },
  { name: 'goal-form', path: '/goal-form', taps: ['goal-save'] },
  { name: 'badges', path: '/badges' },
  { name: 'share-goal', path: '/share?goal=trip', needsData: true },
  {
    name: 'share-record',
    path: '/history',
    taps: ['history-row', 'record-share'],
    needsData: true,
  },
  { name: 'settings', path: '/settings' },
  { name: 'theme', path: '/settings/theme' },
  { name: 'backup', path: '/settings/backup' },
  { name: 'erase', path: '/settings/backup', taps: ['erase-open'] },
  { name: 'about', path: '/settings/about' },
  { name: 'paywall', path: '/paywall' },
  { name: 'toast', path: '/record?amount=480&category=cafe', taps: ['record-save'] },
];

/** Resolves when the screen is drawn and has stopped moving. */
export async function visit(page, url, { path, taps = [] }) {
  await page.goto(url + path);
  await page.locator('[role=heading]').first().waitFor({ state: 'attached' });
  for (const id of taps) await page.getByTestId(id).first().click();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(400);
}
