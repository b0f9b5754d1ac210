import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';

import { useGuardedPress } from '@/lib/platform/useGuardedPress';
import { GUTTER, TYPOGRAPHY } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { iconSource } from './Icon';

type Props = {
  label: string;
  testID: string;
  /** In a band of its own under the page, where it covers nothing. */
  docked?: boolean;
  onPress: () => void;
};

export function FloatingButton({ label, testID, docked, onPress }: Props) {
  const { line } = usePalette();
  const button = (
    <FAB
      animated={false}
      mode={docked ? 'flat' : 'elevated'}
      customSize={docked ? 48 : undefined}
      icon={iconSource('plus')}
      label={label}
      labelMaxFontSizeMultiplier={1.6}
      testID={testID}
      theme={THEME}
      onPress={useGuardedPress(() => onPress())}
      style={docked ? styles.docked : styles.floating}
    />
  );
  return docked ? <View style={[styles.band, { borderColor: line }]}>{button}</View> : button;
}

// Paper would run its entrance on every mount, though the button is there from the start.
const THEME = { fonts: { labelLarge: TYPOGRAPHY.titleSmall }, animation: { scale: 0 } };

const styles = StyleSheet.create({
  band: { paddingHorizontal: GUTTER, paddingVertical: 6, borderTopWidth: 1 },
  docked: { borderRadius: 28 },
  floating: { position: 'absolute', right: GUTTER, bottom: GUTTER, borderRadius: 28 },
});
