import { StyleSheet } from 'react-native';
import { HelperText as PaperHelperText } from 'react-native-paper';

import { useAnnouncement } from '@/lib/platform/screenReader';
import { TYPOGRAPHY } from '@/lib/theme/tokens';

type Props = {
  children: string | null | undefined | false;
  type?: 'error' | 'info';
  centered?: boolean;
  testID?: string;
};

/** An inline message that is spoken as it appears. Draws nothing without one. */
export function HelperText({ children, type = 'error', centered, testID }: Props) {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <PaperHelperText
      role="alert"
      type={type}
      padding="none"
      testID={testID}
      maxFontSizeMultiplier={2}
      style={[styles.text, centered && styles.centered]}
    >
      {children}
    </PaperHelperText>
  );
}

const styles = StyleSheet.create({
  text: { ...TYPOGRAPHY.bodySmall, paddingVertical: 0 },
  centered: { textAlign: 'center' },
});
