import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/theme/iconSet';
import { themedStyles } from '@/lib/theme/themedStyles';
import { RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type FaceProps = {
  label: string;
  icon?: IconName;
  iconColor?: string;
  selected?: boolean; /** For a chip that is stretched anyway. */
  snug?: boolean;
};

/** The drawn pill alone, for a control that brings its own touch handling. */
export function ChipContent({ label, icon, iconColor, selected, snug }: FaceProps) {
  const { onControl } = usePalette();
  const fills = useFills();
  return (
    <View style={[styles.face, snug && styles.snug, selected ? fills.selected : fills.resting]}>
      {icon && <Icon name={icon} size={18} color={selected ? onControl : iconColor} />}
      <Text
        variant="labelLarge"
        color={selected ? 'onControl' : 'text'}
        centered
        style={styles.label}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}

/** With `selected` set either way it is one of a set of choices. Without, it is a button. */
export function Chip({
  label,
  icon,
  iconColor,
  selected,
  snug,
  style,
  ...rest
}: FaceProps & TouchableProps) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, style]}
    >
      <ChipContent
        label={label}
        icon={icon}
        iconColor={iconColor}
        selected={selected}
        snug={snug}
      />
    </Touchable>
  );
}

const DRAWN_HEIGHT = 38;

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  face: {
    minHeight: DRAWN_HEIGHT,
    marginVertical: (MIN_TOUCH_SIZE - DRAWN_HEIGHT) / 2,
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
  selected: { backgroundColor: control, borderColor: control },
  resting: { backgroundColor: card, borderColor: line },
}));
