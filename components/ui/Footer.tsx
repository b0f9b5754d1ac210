import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/lib/i18n/useWords';
import { GAP, GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { ActionButton } from './ActionButton';
import { layout } from './layout';

type Props = {
  saveId: string;
  busy: boolean;
  onSave: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** Cancel and Save, with room above them for the reason a save failed. */
export function Footer({ saveId, busy, onSave, onCancel, children }: Props) {
  const { t } = useWords();
  const { line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { borderColor: line, paddingBottom: GAP + bottom }]}>
      {children}
      <View style={[layout.row, styles.buttons]}>
        <ActionButton
          look="plain"
          label={t('common.cancel')}
          onPress={onCancel}
          style={layout.shrink}
        />
        <ActionButton
          testID={saveId}
          label={t('common.save')}
          busy={busy}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: GAP, gap: 8 },
  buttons: { justifyContent: 'flex-end' },
  save: { minWidth: 120 },
});
