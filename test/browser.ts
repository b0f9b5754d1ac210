/** Puts rows in a site's storage through a page that loads none of the app. */
export async function seedStorage(page, url, rows) {
  await page.goto(`${url}/metadata.json`);
  await page.evaluate(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    [...rows],
  );
}

const lastTaps = new WeakMap();

/** Brings a control into view and returns its centre, late enough that a tap there is no double tap. */
export async function aimAt(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const point = { x: x + width / 2, y: y + height / 2 };
  const last = lastTaps.get(locator.page());
  if (last && Math.hypot(point.x - last.x, point.y - last.y) < 30)
    await locator.page().waitForTimeout(500);
  lastTaps.set(locator.page(), point);
  return point;
}

export async function tap(locator, options) {
  await aimAt(locator);
  await locator.click(options);
}
