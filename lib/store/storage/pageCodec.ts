import type { Skip } from '@/lib/domain/model';
import { isCleanSkip } from '@/lib/domain/schema';

/** Rows are tuples, and name their category and goal by position in `refs`. */
export function encodePage(skips: readonly Skip[]): string {
  const refs: (string | null)[] = [null];
  const ref = (id: string | null) => (refs.includes(id) ? refs.indexOf(id) : refs.push(id) - 1);
  const rows = skips.map((skip) => [
    skip.id,
    skip.amountYen,
    ref(skip.categoryId),
    ref(skip.goalId),
    skip.note,
    skip.occurredAt,
    skip.createdAt,
    skip.updatedAt === skip.createdAt ? 0 : skip.updatedAt,
  ]);
  return JSON.stringify({ refs, rows });
}

function decodeRow(row: unknown, refs: unknown[]): Skip | null {
  if (!Array.isArray(row)) return null;
  const skip = {
    id: row[0],
    amountYen: row[1],
    categoryId: refs[row[2]],
    goalId: refs[row[3]],
    note: row[4],
    occurredAt: row[5],
    createdAt: row[6],
    updatedAt: row[7] === 0 ? row[6] : row[7],
  };
  return isCleanSkip(skip) ? skip : null;
}

/** A row that is not a valid record comes back as null. So does a page with no rows to be found. */
export function decodePage(page: unknown): (Skip | null)[] {
  const { refs, rows } = Object(page);
  return Array.isArray(refs) && rows?.length && Array.isArray(rows)
    ? rows.map((row) => decodeRow(row, refs))
    : [null];
}
