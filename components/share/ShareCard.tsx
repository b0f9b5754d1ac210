import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useSelect } from '@/hooks/useStore';
import { maskYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { selectStreak } from '@/lib/store/selectors';
import { cardGradient } from '@/lib/theme/palette';
import { TYPE } from '@/lib/theme/tokens';

import type { CardWords } from './useCardWords';

type Props = { words: CardWords; hidesAmounts: boolean; hidesTotal: boolean; ref: Ref<View> };

const WHITE = '#FFFFFF';

export function ShareCard({ words, hidesAmounts, hidesTotal, ref }: Props) {
  const { t } = useWords();
  const streak = useSelect(selectStreak).current;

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
          <IconDisc name={words.icon} color={WHITE} size={52} />
          {line(words.caption, TYPE.strong)}
          {line(words.headline, words.headline.length > 10 ? styles.longHeadline : styles.headline)}
          {words.percent !== undefined && (
            <View style={styles.progress}>
              <ProgressTrack percent={words.percent} color={WHITE} trackColor={`${WHITE}40`} />
            </View>
          )}
          {!hidesTotal && line(words.total, TYPE.body)}
          <View style={layout.tightRow}>
            <Icon name="fire" size={18} color={WHITE} />
            {line(t('share.streak', { count: streak }), TYPE.label)}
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
