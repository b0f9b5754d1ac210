import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { usePressProps, type PressProps } from './usePressProps';

export type TouchableProps = Omit<PressableProps, 'style'> &
  PressProps & { style?: StyleProp<ViewStyle> };

/** A bare target, thumb-sized and dimmed while held, for controls that are drawn by the dozen. */
export function Touchable({ style, onPress, role, tapMode, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      {...usePressProps({ onPress, role, tapMode })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
