import { withOwnCategories } from '@/test/samples';
import { lived } from '@/test/tour';

import { expect, test } from './app';

async function expectInView(app, ...ids) {
  for (const id of ids) await expect(app.one(id), id).toBeInViewport({ ratio: 0.99 });
}

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });
    const data = () => lived(locale === 'ja-JP', { count: 200, days: 90 });

    test('the calculator asks and answers without scrolling', async ({ app, page }) => {
      await page.setViewportSize({ width: 375, height: 667 });
      await app.open('/calculator', data());
      const essentials = ['calc-amount', 'calc-once', 'calc-result', 'calc-record'];
      await expectInView(app, ...essentials);
      await page.setViewportSize({ width: 390, height: 844 });
      await expectInView(app, ...essentials, 'calc-rate', 'calc-years');
      await app.one('calc-years').focus();
      // What a keyboard leaves.
      await page.setViewportSize({ width: 390, height: 460 });
      await app.one('calc-years').fill('20');
      await expect(app.one('calc-years')).toBeInViewport();
      await expectInView(app, 'calc-result');
    });

    for (const [width, height, own] of [
      [375, 667, 3],
      [320, 568, 0],
    ]) {
      test(`at ${width} × ${height} the chosen category is whole, and the pad never moves`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize({ width, height });
        await app.open('/record', { ...data(), categories: withOwnCategories(own) });
        await expectInView(app, 'record-amount', 'record-yesterday', 'record-goal', 'record-save');
        const pad = await app.one('pad-5').boundingBox();
        const taps = ['usual-amount', 'pad-minus', 'pad-9', 'pad-00', 'pad-00', 'record-yesterday'];
        for (const id of taps) {
          await app.tap(id);
          expect(await app.one('pad-5').boundingBox(), id).toEqual(pad);
        }
        for (const chip of await app.all(/^category-chip-/).all()) {
          await chip.dispatchEvent('click');
          await expect(chip).toBeInViewport({ ratio: 0.99 });
          expect(await app.one('pad-5').boundingBox()).toEqual(pad);
        }
      });
    }

    test('at 375 × 667 the Record button covers no control', async ({ app, page }) => {
      await page.setViewportSize({ width: 375, height: 667 });
      await app.open('/', data());
      await expect(app.one('latest-row')).toBeVisible();
      const covered = await app.one('record-open').evaluate((button) => {
        const { left, right, top, bottom } = button.getBoundingClientRect();
        return [left + 4, (left + right) / 2, right - 4]
          .flatMap((x) => [top + 4, bottom - 4].flatMap((y) => document.elementsFromPoint(x, y)))
          .filter((each) => each.matches('button, [role=radio], [role=link]'))
          .filter((each) => !each.contains(button) && !button.contains(each)).length;
      });
      expect(covered).toBe(0);
    });
  });
}
