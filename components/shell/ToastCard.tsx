import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openShare } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useToastText } from '@/hooks/useToastText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { isScreenReaderOn, useAnnouncement } from '@/lib/platform/screenReader';
import { canUndo, type Toast } from '@/lib/store/notices';
import { toastDismissed } from '@/lib/store/sessionSlice';
import { undo } from '@/lib/store/thunks/undo';
import { FLOATING_SHADOW, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const LIFETIME_MS = 5000;

function ToastAction({
  label,
  testID,
  onPress,
}: {
  label: string;
  testID: string;
  onPress: () => void;
}) {
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.action}>
      <Text
        variant="labelLarge"
        color="page"
        maxFontSizeMultiplier={1.4}
        style={styles.actionLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function ToastFace({ toast, onHold }: { toast: Toast; onHold: (held: boolean) => void }) {
  const { t } = useTranslation();
  const { text, page } = usePalette();
  const dispatch = useAppDispatch();
  const { title, detail, badgeLine } = useToastText(toast);
  const [undoing, setUndoing] = useState(false);
  const badge = toast.badges.at(-1);
  const spoken = [title, detail, badgeLine].filter(Boolean).join('. ');

  const rise = useSharedValue(12);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: rise.get() }] }));
  useEffect(() => rise.set(withTiming(0, { duration: 160 })), [rise]);
  useAnnouncement(spoken);

  async function undoOnce() {
    if (undoing) return;
    setUndoing(true);
    await dispatch(undo(toast.id));
    setUndoing(false);
  }

  // A browser cannot report a screen reader, so there the toast waits while it has the focus.
  const focus = { onFocus: () => onHold(true), onBlur: () => onHold(false) };

  return (
    <Animated.View
      testID="toast"
      {...focus}
      style={[styles.toast, { backgroundColor: text }, rising]}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="labelLarge" color="page" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {detail && (
            <Text variant="bodySmall" color="page" maxFontSizeMultiplier={1.4}>
              {detail}
            </Text>
          )}
        </View>
        {canUndo(toast.notice) && (
          <ToastAction testID="toast-undo" label={t('common.undo')} onPress={undoOnce} />
        )}
        <IconButton
          testID="toast-dismiss"
          icon="close"
          color={page}
          label={t('common.dismiss')}
          onPress={() => dispatch(toastDismissed(toast.id))}
        />
      </View>
      {badge && (
        <View style={[styles.line, styles.badgeLine, { borderColor: `${page}33` }]}>
          <Text variant="bodySmall" color="page" maxFontSizeMultiplier={1.4} style={layout.fill}>
            {badgeLine}
          </Text>
          <ToastAction
            testID="toast-share"
            label={t('common.share')}
            onPress={() => openShare({ badge })}
          />
        </View>
      )}
    </Animated.View>
  );
}

/** Out of view, its time still runs. With a screen reader on it stays until dismissed. */
export function ToastCard({ toast, inView }: { toast: Toast; inView: boolean }) {
  const dispatch = useAppDispatch();
  const [held, setHeld] = useState(false);
  const waiting = held && inView;
  const { id } = toast;

  useEffect(() => {
    if (waiting) return;
    const timer = setTimeout(
      async () => (await isScreenReaderOn()) || dispatch(toastDismissed(id)),
      LIFETIME_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, waiting]);

  return inView ? <ToastFace toast={toast} onHold={setHeld} /> : null;
}

const styles = StyleSheet.create({
  toast: { ...FLOATING_SHADOW, borderRadius: RADIUS, paddingLeft: 16, paddingRight: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
  badgeLine: { borderTopWidth: 1, marginRight: 8 },
  words: { flex: 1, gap: 1, paddingVertical: 10 },
  action: { paddingHorizontal: 8, alignItems: 'center' },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
