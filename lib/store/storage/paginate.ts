import type { Skip } from '@/lib/domain/model';

import type { StoredPage } from './format';

/** Keeps the largest possible page under Android's 2 MB row limit. */
const PAGE_SIZE = 250;

/** Splits a month into pages, keeping every old page whose records are untouched. */
export function paginate(
  skips: readonly Skip[],
  oldPages: StoredPage[],
  newPage: (skips: Skip[]) => StoredPage,
): StoredPage[] {
  const byFirstSkip = new Map(oldPages.map((page) => [page.skips[0], page]));
  const pages: StoredPage[] = [];

  function addLoose(from: number, to: number) {
    if (from === to) return;
    // Topping up the page before stops each new record from getting a page of its own.
    const before = pages.at(-1)?.skips.length ?? Infinity;
    if (before + to - from <= PAGE_SIZE) {
      pages.pop();
      from -= before;
    }
    const size = Math.ceil((to - from) / Math.ceil((to - from) / PAGE_SIZE));
    for (let at = from; at < to; at += size)
      pages.push(newPage(skips.slice(at, Math.min(at + size, to))));
  }

  let looseFrom = 0;
  for (let at = 0; at < skips.length;) {
    const page = byFirstSkip.get(skips[at]);
    if (page?.skips.every((skip, offset) => skip === skips[at + offset])) {
      addLoose(looseFrom, at);
      pages.push(page);
      looseFrom = at += page.skips.length;
    } else at += 1;
  }
  addLoose(looseFrom, skips.length);
  return pages;
}
