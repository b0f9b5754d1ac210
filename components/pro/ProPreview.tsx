import { StyleSheet, View } from 'react-native';

import { IconAvatar } from '@/components/ui/Icon';
import { COLOR_KEYS, type IconKey } from '@/lib/domain/appearance';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

const SAMPLE_ICONS: IconKey[] = [
  'taxi',
  'noodles',
  'glass-mug-variant',
  'gamepad-variant',
  'tshirt-crew',
  'paw',
];

export function ColorSamples() {
  const { dark } = usePalette();
  return (
    <View testID="pro-colours" aria-hidden style={styles.samples}>
      {COLOR_KEYS.map((key) => (
        <View key={key} style={[styles.swatch, { backgroundColor: categoryColor(key, dark) }]} />
      ))}
    </View>
  );
}

export function IconSamples() {
  const { dark } = usePalette();
  return (
    <View testID="pro-icons" aria-hidden style={styles.samples}>
      {SAMPLE_ICONS.map((name, index) => (
        <IconAvatar
          key={name}
          name={name}
          size={30}
          color={categoryColor(COLOR_KEYS[index + 1] ?? 'slate', dark)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  swatch: { width: 19, height: 19, borderRadius: 10 },
});
