// Each tab reads its own copy of localStorage, which hears of another's write a moment late.
const SETTLE_MS = 80;

type HeldLock = { release: () => void; timer?: number };

let held: HeldLock | null = null;

/** Runs a job while no other tab can. The lock outlasts the job, and this tab's next job can take it over. */
export async function withStorageLock<Result>(job: () => Promise<Result>): Promise<Result> {
  const lock = (held ??= await new Promise<HeldLock>((granted) => {
    void navigator.locks.request(
      'savings',
      () => new Promise<void>((release) => granted({ release })),
    );
  }));
  window.clearTimeout(lock.timer);
  try {
    return await job();
  } finally {
    lock.timer = window.setTimeout(() => {
      held = null;
      lock.release();
    }, SETTLE_MS);
  }
}

/** Without this, a browser that is short of space may clear the site's storage. */
export function requestPersistentStorage() {
  void navigator.storage.persist();
}
