import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/lib/theme/tokens';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: thumb-sized, and dimmed while it is held. */
export function Tap({ style, ...rest }: TapProps) {
  // react-native-web gives Space only to buttons.
  const space = Platform.OS === 'web' &&
    rest.role &&
    rest.role !== 'button' && {
      onKeyDown: (event: GestureResponderEvent & { key: string }) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role="button"
      {...rest}
      {...space}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
