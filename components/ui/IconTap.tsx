import { StyleSheet } from 'react-native';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

type Props = TapProps & { icon: IconName; label: string; color?: string };

export function IconTap({ icon, label, color, style, ...rest }: Props) {
  const { text } = usePalette();
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.centre, rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color ?? text} />
    </Tap>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' }, disabled: { opacity: 0.3 } });
