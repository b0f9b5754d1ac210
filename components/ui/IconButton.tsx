import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import type { IconName } from '@/lib/theme/iconSet';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { iconSource } from './Icon';
import { usePressProps, type PressProps } from './usePressProps';

type Props = PressProps & {
  icon: IconName;
  label: string;
  color?: string;
  containerColor?: string;
  disabled?: boolean;
  testID?: string;
  'aria-checked'?: boolean;
};

export function IconButton({ icon, label, color, onPress, role, tapMode, ...rest }: Props) {
  const { text, line } = usePalette();
  return (
    <PaperIconButton
      {...rest}
      {...usePressProps({ onPress, role, tapMode })}
      icon={iconSource(icon)}
      iconColor={color ?? text}
      accessibilityLabel={label}
      hitSlop={0}
      theme={rest.disabled ? { colors: { onSurfaceDisabled: line } } : undefined}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
