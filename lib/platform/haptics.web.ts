/** A browser has only a coarse buzz, which is worse than silence under a key. */
export function tapHaptic() {}
