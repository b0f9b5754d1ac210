// Pictures every screen into screenshots/. Arguments narrow it: `npm run screenshots -- home 320-dark`.
import { chromium } from '@playwright/test';

import { seedStorage } from '@/test/browser';
import { storedRows, TODAY } from '@/test/samples';
import { serve } from '@/test/serve';
import { lived, STOPS, visit } from '@/test/tour';

import { launchOptions } from './chromium.mjs';

const wanted = process.argv.slice(2).map((word) => new RegExp(word));

const LOOKS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
].flatMap((viewport) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    ['en', 'ja'].flatMap((locale) =>
      [false, true].map((full) => ({ viewport, colorScheme, locale, full })),
    ),
  ),
);

async function main() {
  const site = await serve('dist-preview');
  const browser = await chromium.launch(launchOptions());

  async function picture({ full, ...look }) {
    const folder = [
      look.viewport.width,
      look.colorScheme,
      look.locale,
      full ? 'full' : 'empty',
    ].join('-');
    const stops = STOPS.filter(
      ({ name, needsData }) =>
        (full || !needsData) && wanted.every((word) => word.test(`${folder}/${name}`)),
    );
    if (stops.length === 0) return;
    const context = await browser.newContext({ ...look, timezoneId: 'Asia/Tokyo' });
    await context.clock.setSystemTime(`${TODAY}T12:30:00+09:00`);
    const page = await context.newPage();
    if (full) await seedStorage(page, site.url, await storedRows(lived(look.locale === 'ja')));
    for (const stop of stops) {
      await visit(page, site.url, stop);
      await page.screenshot({ path: `screenshots/${folder}/${stop.name}.png` });
    }
    await context.close();
  }

  const queue = [...LOOKS];
  await Promise.all(
    [1, 2, 3].map(async () => {
      while (queue.length) await picture(queue.shift());
    }),
  );
  await browser.close();
  site.close();
}

main();
