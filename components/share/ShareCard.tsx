import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';

import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppSelector } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectStreak } from '@/lib/store/selectors';
import { cardGradient } from '@/lib/theme/palette';
import { TYPOGRAPHY } from '@/lib/theme/tokens';

import type { CardText } from './useCardText';

type Props = { text: CardText; hidesTotal: boolean; ref: Ref<View> };

const WHITE = '#FFFFFF';
// A single day is not yet a streak.
const LEAST_STREAK = 2;

export function ShareCard({ text, hidesTotal, ref }: Props) {
  const { t } = useTranslation();
  const streak = useAppSelector(selectStreak).current;

  // A picture does not follow the text size.
  const line = (words: string, style: TextStyle) => (
    <NativeText allowFontScaling={false} style={[styles.text, style]}>
      {words}
    </NativeText>
  );

  return (
    <View ref={ref} collapsable={false} testID="share-card">
      <LinearGradient colors={cardGradient(text.colorKey)} style={styles.card}>
        <View style={styles.middle}>
          <IconAvatar name={text.icon} color={WHITE} size={48} />
          {line(text.caption, TYPOGRAPHY.titleSmall)}
          {line(text.headline, text.headline.length > 10 ? styles.longHeadline : styles.headline)}
          {text.percent !== undefined && (
            <View style={styles.progress}>
              <ProgressBar percent={text.percent} color={WHITE} trackColor={`${WHITE}40`} />
            </View>
          )}
          {!hidesTotal && line(text.total, TYPOGRAPHY.bodySmall)}
          {streak >= LEAST_STREAK && (
            <View style={layout.tightRow}>
              <Icon name="fire" size={18} color={WHITE} />
              {line(t('share.streak', { count: streak }), TYPOGRAPHY.labelLarge)}
            </View>
          )}
        </View>
        {line(t('common.appName'), styles.wordmark)}
      </LinearGradient>
    </View>
  );
}

const CARD_SIZE = 288;

const styles = StyleSheet.create({
  card: { width: CARD_SIZE, height: CARD_SIZE, padding: 14 },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  text: { color: WHITE, textAlign: 'center', maxWidth: '100%' },
  headline: { fontSize: 36, fontWeight: '700' },
  longHeadline: { fontSize: 26, fontWeight: '700' },
  progress: { width: '80%', paddingBottom: 4 },
  wordmark: { fontSize: 13, fontWeight: '700' },
});
