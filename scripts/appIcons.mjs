// Draws the app icon, adaptive icon, splash and favicon from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const INK = '#2D3748';
const PICTURES = [
  { name: 'icon', size: 1024, ground: INK, radius: 0, scale: 1 },
  // Android may crop to a circle of 61% of the width.
  { name: 'adaptive-icon', size: 1024, ground: 'transparent', radius: 0, scale: 0.72 },
  { name: 'splash', size: 512, ground: INK, radius: 50, scale: 0.9 },
  { name: 'favicon', size: 96, ground: INK, radius: 22, scale: 1.15 },
];

const mark = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
for (const { name, size, ground, radius, scale } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>body { margin: 0; overflow: hidden } svg { display: block; scale: ${scale} }</style>
    <div style="background: ${ground}; border-radius: ${radius}%">${mark}</div>`);
  await page.screenshot({
    path: `assets/${name}.png`,
    omitBackground: ground !== INK || radius > 0,
  });
}
await browser.close();
