import { LIMITS, type Ledger, type Skip } from './model';
import { summariseAll } from './totals';

// Upper estimates of a backup's size, so that the app never makes a file its import would refuse.
const BYTES = { record: 292, noteUnit: 3, everythingElse: 2_000_000 };

export const fitsInBackup = ({ count, noteUnits }: { count: number; noteUnits: number }): boolean =>
  count <= LIMITS.records &&
  count * BYTES.record + noteUnits * BYTES.noteUnit + BYTES.everythingElse <= LIMITS.backupBytes;

export function hasRoomFor(ledger: Ledger, skip: Skip, replaced?: Skip): boolean {
  const { count, noteUnits } = summariseAll(ledger);
  const noteGrowth = (skip.note?.length ?? 0) - (replaced?.note?.length ?? 0);
  if (replaced && noteGrowth <= 0) return true;
  return fitsInBackup({ count: count + (replaced ? 0 : 1), noteUnits: noteUnits + noteGrowth });
}
