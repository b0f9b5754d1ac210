import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { IconAvatar } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openShare } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Toast } from '@/lib/store/notices';
import { undo } from '@/lib/store/thunks/undo';
import { toastDismissed } from '@/lib/store/toastsSlice';
import { cardGradient, categoryColor } from '@/lib/theme/palette';
import { FLOATING_SHADOW, GAP, MOTION_MS, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { useToastText } from './useToastText';

type ActionProps = { label: string; testID: string; color: string; onPress: () => void };

function ToastAction({ label, color, ...rest }: ActionProps) {
  return (
    <Touchable {...rest} style={styles.action}>
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.4}
        style={[styles.actionLabel, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { toast: Toast; isNewest: boolean; onFocusChange: (hasFocus: boolean) => void };

/** A save is the colour of money, and a goal reached is a card of its own. Older toasts shrink to a line. */
export function ToastCard({ toast, isNewest, onFocusChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { title, detail, badgeLine, reached } = useToastText(toast);
  const { submit } = useSubmit();
  const isReduced = useReducedMotion();
  const { id, notice, reachedGoalId } = toast;
  const badge = toast.badges.at(-1);
  const shared = reached && reachedGoalId ? { goal: reachedGoalId } : badge && { badge };
  const color = reached ? '#FFFFFF' : palette.card;
  const backgroundColor = notice.kind === 'recorded' ? palette.money : palette.text;

  const line = (text: string, variant: 'labelLarge' | 'bodySmall' | 'titleLarge') => (
    <Text variant={variant} maxFontSizeMultiplier={1.4} style={{ color }}>
      {text}
    </Text>
  );
  // A browser cannot report a screen reader, so there the toast waits while it has the focus.
  const focus = { onFocus: () => onFocusChange(true), onBlur: () => onFocusChange(false) };

  return (
    <Animated.View
      testID="toast"
      {...focus}
      style={[styles.toast, { backgroundColor }, !isReduced && (reached ? POP : RISE)]}
    >
      {reached && (
        <>
          <LinearGradient colors={cardGradient('teal')} style={styles.gradient} />
          <View testID="goal-reached" style={[styles.line, styles.reached]}>
            <IconAvatar name="trophy" color={categoryColor('amber', true)} size={44} />
            <View style={layout.fill}>{line(reached, 'titleLarge')}</View>
          </View>
        </>
      )}
      <View style={styles.line}>
        <View style={styles.text}>
          {line(title, 'labelLarge')}
          {isNewest && !reached && detail !== undefined && line(detail, 'bodySmall')}
        </View>
        {toast.change && (
          <ToastAction
            testID="toast-undo"
            color={color}
            label={t('common.undo')}
            onPress={() => submit(undo(id))}
          />
        )}
        <IconButton
          testID="toast-dismiss"
          icon="close"
          color={color}
          label={t('common.dismiss')}
          onPress={() => dispatch(toastDismissed(id))}
        />
      </View>
      {shared && (
        <View style={[styles.line, styles.badgeLine, { borderColor: `${color}33` }]}>
          <View style={styles.text}>{line(badgeLine || t('toast.tellSomeone'), 'bodySmall')}</View>
          <ToastAction
            testID="toast-share"
            color={color}
            label={t('common.share')}
            onPress={() => openShare(shared)}
          />
        </View>
      )}
    </Animated.View>
  );
}

const RISE = {
  animationName: { from: { transform: [{ translateY: 12 }] } },
  animationDuration: 160,
};
const POP = {
  animationName: {
    from: { transform: [{ scale: 0.85 }] },
    '60%': { transform: [{ scale: 1.03 }] },
  },
  animationDuration: MOTION_MS,
};

const styles = StyleSheet.create({
  toast: { ...FLOATING_SHADOW, borderRadius: RADIUS, paddingLeft: 16, paddingRight: 4 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS },
  line: { flexDirection: 'row', alignItems: 'center' },
  reached: { gap: GAP, paddingTop: 16, paddingRight: 4 },
  badgeLine: { borderTopWidth: 1, marginRight: 8 },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
  action: { paddingHorizontal: 8, alignItems: 'center' },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
