import { StyleSheet, View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { SplitFigures } from '@/components/ui/SplitFigures';
import { Txt } from '@/components/ui/Txt';
import type { Projection } from '@/hooks/useProjection';
import { pointAt, TIMES_A_YEAR } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { myriadReading } from '@/lib/i18n/yenWords';
import { GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const NO_FIGURE = '—';

/** Keeps one height with or without a result, so that the field being typed in never jumps. */
export function Answer({ projection: { mode, plan, years, pace } }: { projection: Projection }) {
  const { t, language } = useWords();
  const { page } = usePalette();
  const end = plan && years ? pointAt(plan, years) : null;
  const heroYen =
    plan && end && (mode === 'target' ? plan.yearlyYen / TIMES_A_YEAR.monthly : end.totalYen);
  const waiting = t(
    mode === 'pace' && pace.monthlyYen === null
      ? 'calculator.needsHistory'
      : 'calculator.needsInput',
  );
  const caption = end
    ? t(mode === 'target' ? 'calculator.monthlyNeeded' : 'calculator.estimate', { count: end.year })
    : waiting;
  const part = (label: string, testID: string, yen: number | null) =>
    yen === null ? { label, figure: NO_FIGURE } : { label, testID, figure: formatYen(yen) };

  return (
    <View aria-live="polite" style={[styles.answer, { backgroundColor: page }]}>
      <Hero
        caption={caption}
        unit={mode === 'target' && heroYen ? t('calculator.aMonth') : undefined}
        figure={heroYen ? formatYen(heroYen) : NO_FIGURE}
        ink={heroYen ? 'money' : 'muted'}
        testID={heroYen ? 'calc-result' : undefined}
      >
        {language === 'ja' && (
          <Txt
            testID="calc-reading"
            kind="detail"
            ink="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.reading}
          >
            {myriadReading(heroYen ?? 0)}
          </Txt>
        )}
      </Hero>
      <SplitFigures
        parts={[
          part(t('calculator.withoutGrowth'), 'calc-principal', end && end.paidYen),
          {
            ...part(t('calculator.growth'), 'calc-gain', end && end.totalYen - end.paidYen),
            ink: end ? 'money' : 'text',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: 4,
    paddingTop: 8,
    paddingBottom: 12,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
  },
  reading: { minHeight: 19, marginTop: -4 },
});
