import { instantOf, isWallTime } from '@/lib/domain/days';
import { addVersion2Fields } from '@/lib/domain/migrations';

/** The parsed head and every stored row by key, not yet checked. */
export type Snapshot = { head: Record<string, unknown>; rows: Map<string, string | null> };

/** Runs in memory, and the next save writes the result. One that returns the same `rows` rewrites no page. */
export type Migration = (snapshot: Snapshot) => Snapshot;

function toVersion2({ head, rows }: Snapshot): Snapshot {
  const install = Object(head.install);
  const exportedAt = String(install.lastExportAt);
  const backedUpAt = isWallTime(exportedAt) ? instantOf(exportedAt) : null;
  return {
    head: {
      ...head,
      book: addVersion2Fields(Object(head.book)),
      install: { ...install, backedUpAt, nudgeDismissedOn: null, chipOrder: [] },
    },
    rows,
  };
}

/** Entry n turns format n + 1 into format n + 2. */
export const MIGRATIONS: Migration[] = [toVersion2];

/** Brings a snapshot up to date. One whose version cannot be read is taken to be. */
export function migrate(snapshot: Snapshot, migrations: Migration[]): Snapshot {
  const { version } = snapshot.head;
  const pending = typeof version === 'number' && version >= 1 ? migrations.slice(version - 1) : [];
  return pending.reduce((old, step) => step(old), snapshot);
}
