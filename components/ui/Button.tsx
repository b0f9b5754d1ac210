import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useCardWidth } from '@/hooks/useColumnWidth';
import { useGuardedPress } from '@/lib/platform/useGuardedPress';
import type { IconName } from '@/lib/theme/iconSet';
import { GUTTER, TYPOGRAPHY } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { iconSource } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: IconName;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
};

export function Button({
  label,
  mode = 'contained',
  icon,
  danger,
  loading,
  disabled,
  style,
  testID,
  onPress,
}: Props) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const maxWidth = useCardWidth() - 2 * GUTTER;
  const press = useGuardedPress(() => onPress());
  const [buttonColor, textColor] = {
    contained: danger ? [palette.danger, palette.page] : [palette.control, palette.onControl],
    outlined: [palette.card, danger ? palette.danger : palette.accent],
    text: [undefined, danger ? palette.danger : palette.accent],
  }[mode];

  // Paper cuts its label to one line, so at large text sizes the label wraps in the icon's place.
  const wraps = fontScale > 1.15 && !loading;
  const wrappedLabel = ({ color }: { color: string }) => (
    <Text variant="titleSmall" centered style={{ color, maxWidth }}>
      {label}
    </Text>
  );

  return (
    <PaperButton
      compact
      mode={mode}
      testID={testID}
      icon={wraps ? wrappedLabel : icon && iconSource(icon, 20)}
      loading={loading}
      disabled={disabled}
      buttonColor={buttonColor}
      textColor={textColor}
      onPress={loading ? undefined : press}
      style={style}
      contentStyle={[styles.content, mode === 'text' && styles.textContent]}
      labelStyle={styles.label}
    >
      {wraps ? null : label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 48, minWidth: 96, paddingHorizontal: 10 },
  textContent: { minWidth: 0, paddingHorizontal: 4 },
  label: { ...TYPOGRAPHY.titleSmall, flexShrink: 1, marginVertical: 6 },
});
