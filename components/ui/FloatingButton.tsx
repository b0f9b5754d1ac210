import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { useGuardedPress } from '@/lib/platform/useGuardedPress';
import { GUTTER, TYPOGRAPHY } from '@/lib/theme/tokens';

import { iconSource } from './Icon';

type Props = { label: string; testID: string; onPress: () => void };

export function FloatingButton({ label, testID, onPress }: Props) {
  return (
    <FAB
      animated={false}
      icon={iconSource('plus')}
      label={label}
      labelMaxFontSizeMultiplier={1.6}
      testID={testID}
      theme={THEME}
      onPress={useGuardedPress(() => onPress())}
      style={styles.button}
    />
  );
}

const THEME = { fonts: { labelLarge: TYPOGRAPHY.titleSmall } };

const styles = StyleSheet.create({
  button: { position: 'absolute', right: GUTTER, bottom: GUTTER, borderRadius: 28 },
});
