import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/iconSet';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { label: string; icon?: IconName; selected?: boolean; danger?: boolean };

/** A secondary control of the sheet: plain text, underlined when it is the choice. */
export function QuietLabel({ label, icon, selected, danger }: Props) {
  const palette = usePalette();
  const color = danger ? 'danger' : selected ? 'text' : 'muted';
  return (
    <View style={styles.target}>
      <View style={[styles.line, { borderColor: selected ? palette.accent : 'transparent' }]}>
        {icon && <Icon name={icon} size={16} color={palette[color]} />}
        <Text
          variant="bodySmall"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={[layout.shrink, selected && styles.selected]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 5,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingTop: 5,
    paddingBottom: 3,
    borderBottomWidth: 2,
  },
  selected: { fontWeight: '600' },
});
