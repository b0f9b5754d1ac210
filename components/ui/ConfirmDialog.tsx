import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { holdBrowserBack } from '@/lib/platform/browserBack';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { FLOATING_SHADOW, GAP, GUTTER } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { useCountedAsOpen } from './DialogHost';
import { layout } from './layout';
import { Text } from './Text';

type Props = {
  title: string;
  body?: string;
  confirm: ComponentProps<typeof Button>;
  cancelLabel?: string;
  onCancel: () => void;
  /** Scrolls with the body. */
  children?: ReactNode;
  /** Stays in view above the buttons. */
  outcome?: ReactNode;
};

/** Drawn within its screen. A native modal can freeze iOS when its route is removed under it. */
export function ConfirmDialog({
  title,
  body,
  confirm,
  cancelLabel,
  onCancel,
  children,
  outcome,
}: Props) {
  const { t } = useTranslation();
  const cancel = () => confirm.loading || onCancel();
  useCountedAsOpen();
  useEffect(() => Keyboard.dismiss(), []);
  const onBack = useEffectEvent(cancel);
  useEffect(() => holdBrowserBack(() => onBack()), []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        overlayAccessibilityLabel={title}
        onDismiss={cancel}
        contentContainerStyle={layout.fill}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.center}>
          <Card
            padded
            testID="dialog"
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.dialog}
          >
            <HardwareKeys onEscape={cancel} />
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
            >
              <Text role="heading" variant="titleMedium">
                {title}
              </Text>
              {body && <Text color="muted">{body}</Text>}
              {children}
            </ScrollView>
            {outcome}
            <View style={[layout.wrap, styles.buttons]}>
              <Button
                mode="text"
                testID="question-cancel"
                label={cancelLabel ?? t('common.cancel')}
                disabled={confirm.loading}
                onPress={onCancel}
              />
              <Button {...confirm} style={layout.shrink} />
            </View>
          </Card>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  dialog: { ...FLOATING_SHADOW, width: '100%', maxWidth: 400, maxHeight: '88%', paddingTop: 20 },
  scroller: { flexGrow: 0 },
  content: { gap: GAP },
  buttons: { justifyContent: 'flex-end' },
});
