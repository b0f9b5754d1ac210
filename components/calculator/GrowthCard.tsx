import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import type { YearPoint } from '@/lib/domain/growth';

import { GrowthChart } from './GrowthChart';

/** Once it has drawn a curve it keeps that height, so that a field below never jumps while it is retyped. */
export function GrowthCard({ curve }: { curve: YearPoint[] | null }) {
  const [height, setHeight] = useState(0);
  if (!curve && height === 0) return null;
  return (
    <Card
      style={!curve && { height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {curve && <GrowthChart curve={curve} />}
    </Card>
  );
}
