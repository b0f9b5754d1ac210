import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconTap } from '@/components/ui/IconTap';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { openShare } from '@/hooks/navigation';
import { useSend } from '@/hooks/useStore';
import { useToastWords } from '@/hooks/useToastWords';
import { useWords } from '@/lib/i18n/useWords';
import { announce, isScreenReaderOn } from '@/lib/platform/screenReader';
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
    <Tap testID={testID} onPress={onPress} style={styles.action}>
      <Txt kind="label" ink="page" maxFontSizeMultiplier={1.4} style={styles.actionLabel}>
        {label}
      </Txt>
    </Tap>
  );
}

function ToastFace({ toast, onHold }: { toast: Toast; onHold: (held: boolean) => void }) {
  const { t } = useWords();
  const { text, page } = usePalette();
  const send = useSend();
  const { title, detail, badgeLine } = useToastWords(toast);
  const [undoing, setUndoing] = useState(false);
  const badge = toast.badges.at(-1);
  const spoken = [title, detail, badgeLine].filter(Boolean).join('. ');

  const rise = useSharedValue(12);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: rise.get() }] }));
  useEffect(() => rise.set(withTiming(0, { duration: 160 })), [rise]);
  useEffect(() => announce(spoken), [spoken]);

  async function undoOnce() {
    if (undoing) return;
    setUndoing(true);
    await send(undo(toast.id));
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
          <Txt kind="label" ink="page" maxFontSizeMultiplier={1.4}>
            {title}
          </Txt>
          {detail && (
            <Txt kind="detail" ink="page" maxFontSizeMultiplier={1.4}>
              {detail}
            </Txt>
          )}
        </View>
        {canUndo(toast.notice) && (
          <ToastAction testID="toast-undo" label={t('common.undo')} onPress={undoOnce} />
        )}
        <IconTap
          testID="toast-dismiss"
          icon="close"
          color={page}
          label={t('common.dismiss')}
          onPress={() => send(toastDismissed(toast.id))}
        />
      </View>
      {badge && (
        <View style={[styles.line, styles.badgeLine, { borderColor: `${page}33` }]}>
          <Txt kind="detail" ink="page" maxFontSizeMultiplier={1.4} style={layout.fill}>
            {badgeLine}
          </Txt>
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
  const send = useSend();
  const [held, setHeld] = useState(false);
  const waiting = held && inView;
  const { id } = toast;

  useEffect(() => {
    if (waiting) return;
    const timer = setTimeout(
      async () => (await isScreenReaderOn()) || send(toastDismissed(id)),
      LIFETIME_MS,
    );
    return () => clearTimeout(timer);
  }, [send, id, waiting]);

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
