import { useRef } from 'react';

type PressEvent = { timeStamp?: number; nativeEvent?: { pageX?: number; pageY?: number } };

/**
 * What a quick second tap on the same spot does after a tap on this control:
 * - `once`: nothing.
 * - `toggle`: it counts on this same control.
 * - `every`: it counts on anything, for a key or stepper that never brings a control up.
 */
export type TapMode = 'once' | 'toggle' | 'every';

// Release to release. Nobody finds and presses a new control this quickly.
const DOUBLE_TAP_MS = 450;
// More than a finger drifts, and less than the distance between two targets' centres.
const DOUBLE_TAP_RADIUS = 24;

let lastTap: { control: object; x: number; y: number; time: number } | null = null;

function isSecondHalf(control: object, mode: TapMode, event?: PressEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const time = event?.timeStamp;
  // A press by keyboard or screen reader has no position.
  if (!x || !y || time === undefined) return false;

  const last = lastTap;
  if (
    last &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_RADIUS &&
    !(last.control === control && mode === 'toggle')
  ) {
    last.time = time;
    return true;
  }
  lastTap = mode === 'every' ? null : { control, x, y, time };
  return false;
}

/**
 * Drops the second half of a double tap, whatever has come under the finger since the first.
 * It goes by place as well as time, so a tap anywhere else never waits. Every control uses it.
 */
export function useGuardedPress<Event extends PressEvent>(
  onPress: ((event: Event) => unknown) | null | undefined,
  mode: TapMode = 'once',
) {
  const control = useRef(null);
  return (event: Event) => {
    if (!isSecondHalf(control, mode, event)) onPress?.(event);
  };
}
