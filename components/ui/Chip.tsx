import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/lib/theme/themedStyles';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type FaceProps = {
  label: string;
  icon?: IconName;
  iconColor?: string;
  chosen?: boolean; /** For a chip that is stretched anyway. */
  snug?: boolean;
};

/** The drawn pill alone, for a control that brings its own touch handling. */
export function ChipFace({ label, icon, iconColor, chosen, snug }: FaceProps) {
  const { onControl } = usePalette();
  const fills = useFills();
  return (
    <View style={[styles.face, snug && styles.snug, chosen ? fills.chosen : fills.resting]}>
      {icon && <Icon name={icon} size={18} color={chosen ? onControl : iconColor} />}
      <Txt
        kind="label"
        ink={chosen ? 'onControl' : 'text'}
        centred
        style={styles.label}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Txt>
    </View>
  );
}

/** With `chosen` set either way it is one of a set of choices. Without, it is a button. */
export function Chip({
  label,
  icon,
  iconColor,
  chosen,
  snug,
  style,
  ...rest
}: FaceProps & TapProps) {
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...rest}
      style={[styles.chip, style]}
    >
      <ChipFace label={label} icon={icon} iconColor={iconColor} chosen={chosen} snug={snug} />
    </Tap>
  );
}

const DRAWN_HEIGHT = 38;

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  face: {
    minHeight: DRAWN_HEIGHT,
    marginVertical: (TOUCH - DRAWN_HEIGHT) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  snug: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});

const useFills = themedStyles(({ control, card, line }) => ({
  chosen: { backgroundColor: control, borderColor: control },
  resting: { backgroundColor: card, borderColor: line },
}));
