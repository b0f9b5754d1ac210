import { AxeBuilder } from '@axe-core/playwright';

import { lived, STOPS, visit } from '@/test/tour';

import { expect, test } from './app';

/** Controls under 44 points, and text that runs out of the window or is cut off. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden=true], [inert]'),
    );
  const scrollsSideways = (each) =>
    each && (getComputedStyle(each).overflowX === 'auto' || scrollsSideways(each.parentElement));
  const small = shown(
    'button, input, [role=radio], [role=tab], [role=switch], [role=checkbox]',
  ).filter((each) => {
    const { width, height } = each.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const cut = shown('[dir=auto]').filter(
    (each) =>
      each.scrollWidth > each.clientWidth + 1 ||
      (each.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(each)),
  );
  return [...small, ...cut].map((each) => each.dataset.testid ?? each.textContent);
}

const LOOKS = [
  { colorScheme: 'light', locale: 'en-US', full: true },
  { colorScheme: 'dark', locale: 'ja-JP', full: true },
  { colorScheme: 'light', locale: 'ja-JP', full: false },
  { colorScheme: 'dark', locale: 'en-US', full: false },
];

for (const { full, ...look } of LOOKS) {
  test.describe(`${look.colorScheme}, ${look.locale}, ${full ? 'three years of data' : 'empty'}`, () => {
    test.use({ ...look, viewport: { width: 320, height: 568 } });

    test('every screen passes axe, fits at 320 wide and asks for nothing but the app’s files', async ({
      app,
      page,
    }) => {
      test.setTimeout(600_000);
      await app.open('/', full ? lived(look.locale === 'ja-JP') : {});
      const faults = [];
      for (const stop of STOPS.filter(({ needsData }) => full || !needsData)) {
        await visit(page, app.url, stop);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        const found = [
          ...serious.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`),
          ...(await page.evaluate(layoutFaults)),
        ];
        faults.push(...found.map((fault) => `${stop.name}: ${fault}`));
      }
      expect(faults).toEqual([]);
    });
  });
}
