/** Runs a job with storage to itself. A phone runs one copy of the app, so it always has. */
export const withStorageLock = <Result>(job: () => Promise<Result>): Promise<Result> => job();

/** A phone keeps an app's storage until the app is removed. */
export function requestPersistentStorage() {}
