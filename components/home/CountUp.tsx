import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AmountText } from '@/components/ui/AmountText';
import { HERO_SIZE } from '@/components/ui/HeroAmount';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatYen } from '@/lib/domain/money';
import { MOTION_MS } from '@/lib/theme/tokens';

type Props = { from: number; to: number; onDone: (yen: number) => void };

/** Mounted only while it counts, which keeps Reanimated out of Home's first frame. */
export function CountUp({ from, to, onDone }: Props) {
  const width = useColumnWidth();
  const value = useSharedValue(from);
  const [shown, setShown] = useState(from);

  useAnimatedReaction(
    () => Math.round(value.get()),
    (yen) => scheduleOnRN(setShown, yen),
  );
  useEffect(() => {
    value.set(
      withTiming(to, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) scheduleOnRN(onDone, to);
      }),
    );
  }, [value, to, onDone]);

  return (
    <AmountText testID="total-counting" size={HERO_SIZE} width={width}>
      {formatYen(shown)}
    </AmountText>
  );
}
