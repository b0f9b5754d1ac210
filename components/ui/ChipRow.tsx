import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/lib/theme/tokens';

type Props = { children: ReactNode; inset?: number; ref?: Ref<ScrollView> };

/** One line of chips that scrolls sideways, out to the edge of its container. */
export function ChipRow({ children, inset = GUTTER, ref }: Props) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: 6 },
});
