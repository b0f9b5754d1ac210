// A browser has only a coarse buzz, which is worse than silence.
export function tapHaptic() {}
export function successHaptic() {}
