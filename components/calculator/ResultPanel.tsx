import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/lib/platform/screenReader';
import { GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

/** The answer's place. It is opaque, as the page scrolls under it. */
export function ResultPanel({ spoken, children }: { spoken: string | false; children: ReactNode }) {
  const { page } = usePalette();
  const [first] = useState(spoken);
  useAnnouncement(spoken !== first && spoken);
  return (
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.panel, { backgroundColor: page }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 4,
    paddingTop: 12,
    paddingBottom: 12,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
  },
});
