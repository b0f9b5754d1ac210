import { StyleSheet, View } from 'react-native';

import { HeroAmount } from '@/components/ui/HeroAmount';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import type { Projection } from '@/hooks/useProjection';
import { pointAt, TIMES_A_YEAR } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { myriadReading } from '@/lib/i18n/yenText';
import { GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const NO_FIGURE = '—';

/** Keeps one height with or without a result, so that the field being typed in never jumps. */
export function CalculatorResult({
  projection: { mode, plan, years, pace },
}: {
  projection: Projection;
}) {
  const { t, language } = useTranslation();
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
      <HeroAmount
        caption={caption}
        unit={mode === 'target' && heroYen ? t('calculator.aMonth') : undefined}
        figure={heroYen ? formatYen(heroYen) : NO_FIGURE}
        color={heroYen ? 'money' : 'muted'}
        testID={heroYen ? 'calc-result' : undefined}
      >
        {language === 'ja' && (
          <Text
            testID="calc-reading"
            variant="bodySmall"
            color="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.reading}
          >
            {myriadReading(heroYen ?? 0)}
          </Text>
        )}
      </HeroAmount>
      <StatRow
        parts={[
          part(t('calculator.withoutGrowth'), 'calc-principal', end && end.paidYen),
          {
            ...part(t('calculator.growth'), 'calc-gain', end && end.totalYen - end.paidYen),
            color: end ? 'money' : 'text',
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
