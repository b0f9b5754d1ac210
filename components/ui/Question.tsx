import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useWords } from '@/lib/i18n/useWords';
import { FLOATING_SHADOW, GAP, GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { layout } from './layout';
import { Txt } from './Txt';

type Props = {
  title: string;
  body?: string;
  confirm: {
    label: string;
    testID: string;
    onPress: () => void;
    danger?: boolean;
    busy?: boolean;
    disabled?: boolean;
  };
  cancelLabel?: string;
  onCancel: () => void;
  /** Scrolls with the body. */
  children?: ReactNode;
  /** Stays in view above the buttons. */
  outcome?: ReactNode;
};

/** A dialog. It uses the system's modal, which also covers a sheet and keeps focus inside. */
export function Question({
  title,
  body,
  confirm,
  cancelLabel,
  onCancel,
  children,
  outcome,
}: Props) {
  const { t } = useWords();
  const { scrim } = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => confirm.busy || onCancel()}
    >
      <View style={[styles.scrim, { backgroundColor: scrim }]}>
        <Card padded style={styles.dialog}>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <Txt role="heading" kind="heading">
              {title}
            </Txt>
            {body && <Txt ink="muted">{body}</Txt>}
            {children}
          </ScrollView>
          {outcome}
          <View style={[layout.wrap, styles.buttons]}>
            <ActionButton
              look="plain"
              testID="question-cancel"
              label={cancelLabel ?? t('common.cancel')}
              disabled={confirm.busy}
              onPress={onCancel}
            />
            <ActionButton {...confirm} style={layout.shrink} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: { ...FLOATING_SHADOW, width: '100%', maxWidth: 400, maxHeight: '88%', paddingTop: 20 },
  scroller: { flexGrow: 0 },
  content: { gap: GAP },
  buttons: { justifyContent: 'flex-end' },
});
