import { useEffect, useRef } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { MOTION_MS } from '@/lib/theme/tokens';

const ReanimatedPath = Animated.createAnimatedComponent(Path);

type Props = Omit<PathProps, 'd'> & {
  /** Always the same number of them. Give the path a new key when that changes. */
  values: number[];
  /** A worklet. */
  toPath: (values: number[]) => string;
};

/** A shape that moves to its new values. Reanimated jumps there when the user has asked for less motion. */
export function AnimatedPath({ values, toPath, ...rest }: Props) {
  const shown = useSharedValue(values);
  const target = useRef(values);
  const animatedProps = useAnimatedProps(() => ({ d: toPath(shown.get()) }), [toPath]);

  useEffect(() => {
    if (!shallowEqual(values, target.current))
      shown.set(withTiming(values, { duration: MOTION_MS }));
    target.current = values;
  }, [shown, values]);

  return <ReanimatedPath {...rest} animatedProps={animatedProps} />;
}
