import type { WriteThunk } from '@/lib/store/thunks/commit';

// A couple of frames. A frame callback would never come in a hidden tab.
const PAINT_MS = 32;

/** Lets the busy mark reach the screen before long work takes the thread. */
export const afterPaint =
  (change: WriteThunk): WriteThunk =>
  async (dispatch) => {
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return dispatch(change);
  };
