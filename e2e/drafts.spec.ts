import { PRO, skipOn, TODAY } from '@/test/samples';

import { expect, test } from './app';

test('a date that is refused blocks Save', async ({ app, page }) => {
  await app.open('/record?amount=480');
  for (const year of ['0027', '1927', '2072']) {
    await app.one('record-date').focus();
    await page.keyboard.type(`0110${year}`);
    await expect(app.one('record-error')).toBeVisible();
    await expect(app.one('record-save')).toBeDisabled();
    await app.one('record-date').blur();
  }
  await app.one('record-date').fill('2027-01-10');
  await app.save();
  await app.shows({ 'latest-row': /Jan 10/ });
});

test('Escape that cancels an input method’s conversion does not leave the form', async ({
  app,
}) => {
  await app.open('/record?amount=480');
  await app.tap('record-note-open');
  for (const type of ['keydown', 'keyup'])
    await app
      .one('record-note')
      .dispatchEvent(type, { key: 'Escape', isComposing: true, bubbles: true });
  await app.one('record-note').fill('Walked');
  await app.shows({ dialog: [] });
  await app.one('record-note').press('Escape');
  await app.shows({ dialog: /Discard/ });
});

test('a refused Save brings its reason into view, past the icon picker', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.open('/settings/category', { entitlement: PRO });
  await app.tap('icon-open');
  await app
    .all(/^icon-(?!open|.*container)/)
    .last()
    .scrollIntoViewIfNeeded();
  await expect(app.one('category-name')).not.toBeInViewport();
  await app.tap('category-save');
  await expect(app.one('category-error')).toBeInViewport({ ratio: 1 });
});

test('the browser’s Back closes a dialog, and only the dialog', async ({ app, page }) => {
  await app.open('/settings/categories');
  await app.tap('category-row-cafe', 'colour-red', 'category-delete');
  await app.shows({ dialog: /Café/ });
  await app.pressBack();
  await app.shows({ dialog: [] });
  await expect(page).toHaveURL(/category\?id=cafe/);
  await expect(app.one('colour-red')).toBeChecked();
});

test('Back from a page over ticked records leaves them ticked', async ({ app, page }) => {
  await app.open('/', { skips: [skipOn('2026-01-01'), skipOn(TODAY)] });
  await app.tap('insight-open', 'share-cafe', 'category-select', 'category-row', 'category-locked');
  await expect(page).toHaveURL(/paywall/);
  await app.pressBack();
  await app.shows({ 'paywall-buy': [], 'category-selected': /^1 record/ });
});

test('digits typed after a pick from the calendar go to the pad', async ({ app, page }) => {
  await app.open('/record');
  // Playwright cannot reach into the browser's calendar.
  await page.evaluate(() => void (HTMLInputElement.prototype.showPicker = () => {}));
  await app.tap('record-date');
  await app.one('record-date').fill('2027-01-10');
  await page.keyboard.type('480');
  await page.keyboard.press('Enter');
  await app.shows({ 'latest-row': /Jan 10.*¥480/ });
});

test('Back to the page that the browser opened on keeps what was typed there', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await app.one('calc-amount').fill('38000');
  await app.shows({ 'calc-result': '¥51,275' });
  await page.clock.runFor(1000);
  await app.tap('calc-record');
  await expect(page).toHaveURL(/record/);
  await app.pressBack();
  await app.shows({ sheet: [] });
  await expect(app.one('calc-amount')).toHaveValue('38,000');
});
