import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

export function PageFooter({ children }: { children: ReactNode }) {
  const { line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { borderColor: line, paddingBottom: GAP + bottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: GAP, gap: 8 },
});
