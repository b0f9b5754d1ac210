import { readBackup, type BackupReading } from '@/lib/domain/backup/read';
import { backupText } from '@/lib/domain/backup/write';
import { freshBook, settle } from '@/lib/domain/book';
import { dayOf } from '@/lib/domain/days';
import { LIMITS, type Book } from '@/lib/domain/model';
import { summariseAll } from '@/lib/domain/totals';

import { bookEvents } from '../bookSlice';
import { installChanged } from '../installSlice';
import type { Notice } from '../notices';
import { selectBook } from '../selectors';
import { toastShown } from '../sessionSlice';
import { salvage } from '../storage/salvage';
import type { Thunk } from '../types';

import { commit, type Change } from './commit';
import { openSaved } from './lifecycle';
import { track } from './track';

const shareBook =
  (label: string, read: () => Promise<{ book: Book; extras?: object }>): Change =>
  async (_, __, { clock, openFiles }) => {
    try {
      const { book, extras } = await read();
      const { instant, wallTime } = clock.now();
      await openFiles().shareJson(
        `savings-${label}-${dayOf(wallTime)}.json`,
        backupText(book, instant, extras),
      );
      return null;
    } catch {
      return 'shareFailed';
    }
  };

export const exportBackup =
  (): Change =>
  async (dispatch, getState, { persistence }) => {
    // In turn, so that the file never holds a change that is then taken back.
    const read = () => persistence.inTurn(async () => ({ book: selectBook(getState()) }));
    const problem = await dispatch(shareBook('backup', read));
    if (problem) return problem;
    dispatch(track('backup', { step: 'exported' }));
    // The file is out, so failing to note the time is no failure of the export.
    await dispatch(commit((_, now) => ({ event: installChanged({ lastExportAt: now.wallTime }) })));
    return null;
  };

/** What a rescue file would hold, so that a partial one is never taken for the whole. */
export const surveyRescue =
  (): Thunk<Promise<{ count: number; isWhole: boolean }>> =>
  (_, __, { storage }) =>
    salvage(storage).then(
      ({ book, isWhole }) => ({ count: summariseAll(book.ledger).count, isWhole }),
      () => ({ count: 0, isWhole: false }),
    );

export const exportRescue =
  (): Change =>
  (dispatch, _, { storage }) =>
    dispatch(
      shareBook('rescue', async () => {
        const { book, raw } = await salvage(storage);
        return { book, extras: { raw } };
      }),
    );

/** Null when the user picks nothing. Changes no data. */
export const pickBackup =
  (): Thunk<Promise<BackupReading | null>> =>
  async (dispatch, _, { openFiles }) => {
    let reading: BackupReading;
    try {
      const file = await openFiles().pick();
      if (!file) return null;
      reading =
        file.size > LIMITS.backupBytes
          ? { refusal: { cause: 'tooLarge' } }
          : readBackup(await file.read());
    } catch {
      reading = { refusal: { cause: 'unreadable' } };
    }
    if (reading.refusal) dispatch(track('backup', { step: 'refused' }));
    return reading;
  };

/** Diagnostics stay off if either side has them off. */
const keepingOptOut = (next: Book, old: Book): Book => ({
  ...next,
  settings: {
    ...next.settings,
    diagnosticsEnabled: next.settings.diagnosticsEnabled && old.settings.diagnosticsEnabled,
  },
});

const overwriteDamaged =
  (next: Book, notice: Notice): Change =>
  (dispatch, _, { storage, vault, persistence, clock }) =>
    persistence.inTurn(async () => {
      try {
        const old = await salvage(storage);
        const saved = {
          book: settle(keepingOptOut(next, old.book), clock.now()),
          install: old.install,
        };
        await vault.overwrite(saved);
        await dispatch(openSaved(() => persistence.restore(saved)));
      } catch {
        return 'writeFailed';
      }
      dispatch(toastShown({ notice }));
      return null;
    });

const replaceBook =
  (next: Book, notice: Notice): Change =>
  (dispatch, getState) =>
    dispatch(
      getState().session.phase === 'ready'
        ? commit((state, now) => ({
            event: bookEvents.bookReplaced({ book: keepingOptOut(next, selectBook(state)), now }),
            notice,
          }))
        : overwriteDamaged(next, notice),
    );

export const importBackup =
  (book: Book): Change =>
  async (dispatch) => {
    const problem = await dispatch(
      replaceBook(book, { kind: 'imported', count: summariseAll(book.ledger).count }),
    );
    if (!problem) dispatch(track('backup', { step: 'imported' }));
    return problem;
  };

export const eraseEverything = (): Change => replaceBook(freshBook(), { kind: 'erased' });
