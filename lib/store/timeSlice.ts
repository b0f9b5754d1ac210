const SLICE_MS = 25;

/** Returns a pause for long work to await often. It resolves to whether it let the screen draw. */
export function createTimeSlice(): () => Promise<boolean> {
  let start = performance.now();
  return async () => {
    if (performance.now() - start < SLICE_MS) return false;
    await new Promise((resolve) => setTimeout(resolve));
    start = performance.now();
    return true;
  };
}
