import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/theme/iconSet';
import { translucent } from '@/lib/theme/palette';
import { themedStyles } from '@/lib/theme/themedStyles';
import { RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ContentProps = {
  label: string;
  icon?: IconName;
  iconColor?: string;
  selected?: boolean;
  /** Fills it with a category's colour, to show that it belongs to that one. */
  tint?: string;
  /** For a chip that is stretched anyway. */
  snug?: boolean;
};

/** The drawn pill alone, for a control that brings its own touch handling. */
export function ChipContent({ label, icon, iconColor, selected, tint, snug }: ContentProps) {
  const { onControl } = usePalette();
  const fills = useFills();
  return (
    <View
      style={[
        styles.face,
        snug && styles.snug,
        selected ? fills.selected : fills.resting,
        tint !== undefined && { backgroundColor: translucent(tint), borderColor: 'transparent' },
      ]}
    >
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

/**
 * With `selected` set either way it is one of a set of choices. Without, it is a button.
 * Paper's chip cuts a long name, and cannot tell a browser that it is selected.
 */
export function Chip({
  label,
  icon,
  iconColor,
  selected,
  tint,
  snug,
  style,
  ...rest
}: ContentProps & TouchableProps) {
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
        tint={tint}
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
