import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';

import { useGuardedPress, type TapMode } from '@/lib/platform/useGuardedPress';

export type PressProps = Pick<PressableProps, 'onPress' | 'role'> & { tapMode?: TapMode };

/** The press handling that all controls share. A choice or a switch takes quick taps, a button one. */
export function usePressProps({ onPress, role = 'button', tapMode }: PressProps) {
  const isButton = role === 'button';
  const guarded = useGuardedPress(onPress, tapMode ?? (isButton ? 'once' : 'toggle'));

  // react-native-web gives Space only to buttons.
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    guarded(event);
  }
  return { role, onPress: guarded, ...(Platform.OS === 'web' && !isButton && { onKeyDown }) };
}
