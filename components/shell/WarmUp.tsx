import { Activity, useEffect, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';

const stay = () => undefined;

/**
 * Loads the sheet's libraries just after launch, so that the first Record opens as fast as the next.
 * Hidden, the sheet runs no effects and so never opens.
 */
export function WarmUp() {
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setLaunched(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  if (!launched) return null;
  return (
    <Activity mode="hidden">
      <Sheet label="" onClose={stay}>
        {null}
      </Sheet>
    </Activity>
  );
}
