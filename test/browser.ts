/** Puts rows in a site's storage through a page that loads none of the app. */
export async function seedStorage(page, url, rows) {
  await page.goto(`${url}/metadata.json`);
  await page.evaluate(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    [...rows],
  );
}
