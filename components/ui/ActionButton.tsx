import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/lib/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type Props = TapProps & {
  label: string;
  look?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
};

/** Its label wraps at large text sizes, where Paper's button would cut it. */
export function ActionButton({
  label,
  look = 'filled',
  icon,
  danger,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const restingInk = look === 'filled' ? 'onControl' : 'accent';
  const dangerInk = look === 'filled' ? 'page' : 'danger';
  const ink = disabled ? 'muted' : danger ? dangerInk : restingInk;
  const surfaces = {
    filled: {
      backgroundColor: disabled ? palette.line : danger ? palette.danger : palette.control,
    },
    outlined: { backgroundColor: palette.card, borderColor: palette.line, borderWidth: 1 },
    plain: styles.plain,
  };
  return (
    <Tap
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, surfaces[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={palette[ink]} />
      )}
      <Txt kind="strong" ink={ink} centred style={styles.label} maxFontSizeMultiplier={1.6}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: 24,
  },
  plain: { paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
