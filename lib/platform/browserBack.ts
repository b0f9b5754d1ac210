/** Phones have no browser Back. Theirs goes through the router, which can be held up directly. */
export const holdBrowserBack = (_onAttempt: () => void): (() => void) | undefined => undefined;
