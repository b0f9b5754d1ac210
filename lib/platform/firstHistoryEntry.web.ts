import { router } from 'expo-router';

// Leaves the first moments after launch to the user, who cannot have typed much by then.
const DELAY_MS = 1000;

/**
 * The router files the first history entry before its routes have keys, so Back to it would mount the
 * page afresh and lose what was typed there. Any change of state makes it file the entry again.
 */
export function refileFirstHistoryEntry(): () => void {
  const { href } = location;
  const timer = setTimeout(() => location.href === href && router.setParams({}), DELAY_MS);
  return () => clearTimeout(timer);
}
