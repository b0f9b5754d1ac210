/** Phones have no browser history. */
export const refileFirstHistoryEntry = (): (() => void) | undefined => undefined;
