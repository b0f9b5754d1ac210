import type { Day } from './days';
import type { Skip } from './model';

/** From here up a typo would earn badges, so saving asks first. */
const LARGE_AMOUNT = 100_000;

export type SaveWarning = 'large' | 'beforeWindow';

type Context = {
  /** The record as it is stored, when it is being edited. */
  previous?: Skip;
  /** The user pinned this amount, and has been asked about it then. */
  isFavorite?: boolean;
  historyStart: Day;
};

/** What to ask about before a record is saved, by whichever route. */
export function saveWarnings(
  amountYen: number,
  day: Day | null,
  { previous, isFavorite, historyStart }: Context,
): SaveWarning[] {
  const warnings: SaveWarning[] = [];
  if (amountYen >= LARGE_AMOUNT && amountYen !== previous?.amountYen && !isFavorite)
    warnings.push('large');
  if (day && day < historyStart) warnings.push('beforeWindow');
  return warnings;
}
