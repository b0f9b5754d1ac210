import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppSelector } from '@/hooks/store';
import { maskYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectStreak } from '@/lib/store/selectors';
import { cardGradient } from '@/lib/theme/palette';
import { TYPOGRAPHY } from '@/lib/theme/tokens';

import type { CardText } from './useCardText';

type Props = { words: CardText; hidesAmounts: boolean; hidesTotal: boolean; ref: Ref<View> };

const WHITE = '#FFFFFF';

export function ShareCard({ words, hidesAmounts, hidesTotal, ref }: Props) {
  const { t } = useTranslation();
  const streak = useAppSelector(selectStreak).current;

  // Every line passes through here, so no yen figure can escape the mask. A picture does not follow the text size.
  const line = (text: string, style: TextStyle) => (
    <Text allowFontScaling={false} style={[styles.words, style]}>
      {hidesAmounts ? maskYen(text) : text}
    </Text>
  );

  return (
    <View ref={ref} collapsable={false} testID="share-card">
      <LinearGradient colors={cardGradient(words.colorKey)} style={styles.card}>
        <View style={styles.middle}>
          <IconAvatar name={words.icon} color={WHITE} size={52} />
          {line(words.caption, TYPOGRAPHY.titleSmall)}
          {line(words.headline, words.headline.length > 10 ? styles.longHeadline : styles.headline)}
          {words.percent !== undefined && (
            <View style={styles.progress}>
              <ProgressBar percent={words.percent} color={WHITE} trackColor={`${WHITE}40`} />
            </View>
          )}
          {!hidesTotal && line(words.total, TYPOGRAPHY.bodyMedium)}
          <View style={layout.tightRow}>
            <Icon name="fire" size={18} color={WHITE} />
            {line(t('share.streak', { count: streak }), TYPOGRAPHY.labelLarge)}
          </View>
        </View>
        {line(t('common.appName'), styles.wordmark)}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 264, padding: 18, gap: 14 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { color: WHITE, textAlign: 'center' },
  headline: { fontSize: 38, fontWeight: '700' },
  longHeadline: { fontSize: 26, fontWeight: '700' },
  progress: { width: '80%', paddingBottom: 4 },
  wordmark: { fontSize: 13, fontWeight: '700' },
});
