import { goalOf, skipOn, TODAY } from '@/test/samples';

import { expect, test } from './app';

const skips = [
  ...['01', '05', '10', '15', '20'].map((day) => skipOn(`2027-01-${day}`, 480)),
  skipOn(TODAY, 2400, { categoryId: 'shopping', goalId: 'trip' }),
];
const data = { skips, goals: [goalOf({ targetYen: 62_400 })] };

test('typed numbers are read generously, and bad ones leave no result', async ({ app }) => {
  await app.open('/calculator');
  await app.one('calc-amount').fill('￥５００円');
  await app.one('calc-rate').fill('３．５％');
  await app.shows({ 'calc-result': '¥71,716' });
  for (const [text, message] of [
    ['1e3', /digits only/],
    ['1.5', /whole number/],
    ['', /Enter a number/],
    ['0', /from 1 to 9,999,999/],
  ]) {
    await app.one('calc-amount').fill(text);
    await app.shows({
      'calc-error': message,
      'calc-result': [],
      'calc-principal': [],
      'calc-curve': [],
    });
  }
  await expect(app.one('calc-record')).toBeDisabled();
});

test('inputs survive a change of tab and mode, and the default rate a restart', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await app.one('calc-amount').fill('1000');
  await app.tap(
    'rate-5',
    'calc-rate-default',
    'years-more',
    'calc-mode-target',
    'tab-home',
    'tab-calculator',
    'calc-mode-purchase',
  );
  await app.shows({ 'calc-principal': '¥132,000' });
  await page.reload();
  await expect(app.one('calc-rate')).toHaveValue('5.0');
});

test('Record takes the amount as typed that instant', async ({ app, page }) => {
  await app.open('/calculator');
  await app.one('calc-record').scrollIntoViewIfNeeded();
  await app.one('calc-amount').fill('777');
  await page.getByText('Record this as skipped').dispatchEvent('click');
  await app.shows({ 'record-amount': '¥777' });
});

test('the curve reads out a year, as does the table', async ({ app }) => {
  await app.open('/calculator');
  await app.drag(app.one('calc-curve'), -110, 0);
  await app.shows({ 'curve-year': 'After 1 year', 'curve-total': '¥6,083' });
  await app.tap('calc-table-open');
  await expect(app.all('calc-table-row')).toHaveCount(10);
  await expect(app.all('calc-table-row').last()).toHaveText('10¥60,000¥69,871');
});

test('the largest result fits at 320 wide, and stays in view above a keyboard', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 340 });
  await app.open('/calculator');
  await app.one('calc-amount').fill('9999999');
  await app.tap('calc-daily');
  await app.one('calc-rate').fill('15');
  await app.one('calc-years').fill('50');
  await app.shows({ 'calc-result': '¥41,972,901,242,807' });
  await expect(app.one('calc-result')).toBeInViewport({ ratio: 1 });
  expect((await app.one('calc-result').boundingBox()).height).toBeLessThan(45);
});

test('My pace says what it lacks', async ({ app }) => {
  await app.open('/calculator', { ...data, skips: skips.slice(3) });
  await app.tap('calc-mode-pace');
  await app.shows({ 'pace-missing': /2 skips and 8 days/, 'calc-result': [] });
});

test('a category opens My pace on itself, with the same figure', async ({ app }) => {
  await app.open('/category/cafe', data);
  await app.shows({ 'category-projection': /Keep this up for 10 years: about ¥510,056/ });
  await app.tap('category-projection');
  await app.shows({
    'calc-result': '¥510,056',
    'pace-basis': '¥3,650 a month, from 5 skips in 20 days',
  });
  await app.tap('pace-all', 'pace-from-saved');
  await app.shows({ 'pace-basis': /^¥7,300 a month/, 'calc-principal': '¥880,800' });
});

test('Reach a target answers how much and when', async ({ app }) => {
  await app.open('/calculator', data);
  await app.tap('rate-0', 'years-5', 'calc-mode-target', 'target-goal-trip');
  await app.shows({
    'calc-result': '¥1,000',
    'target-skips': /about 2 Café skips a month/,
    'target-arrival': /¥7,300 a month.*September 2027 \(9 months\)/,
  });
  await app.one('calc-monthly').fill('99');
  await app.shows({ 'target-arrival': /out of reach within 50 years/ });
});
