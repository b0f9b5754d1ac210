import { StyleSheet, View } from 'react-native';

import { HeroAmount } from '@/components/ui/HeroAmount';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Calculator } from '@/hooks/useCalculator';
import { TIMES_A_YEAR } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GUTTER } from '@/lib/theme/tokens';

import { MyriadReading } from './MyriadReading';
import { ResultPanel } from './ResultPanel';

const NO_FIGURE = '—';

/** Keeps one height with or without a result, so that the field being typed in never jumps. */
export function GrowthResult({ calculator: { choices, plan, curve } }: { calculator: Calculator }) {
  const { t } = useTranslation();
  const end = curve?.at(-1);
  const isTarget = choices.mode === 'target';
  const yen = plan && end && (isTarget ? plan.yearlyYen / TIMES_A_YEAR.monthly : end.totalYen);
  const caption = end
    ? t(isTarget ? 'calculator.monthlyNeeded' : 'calculator.estimate', { count: end.year })
    : t('calculator.needsInput');
  const figure = yen ? formatYen(yen) : NO_FIGURE;

  return (
    <ResultPanel spoken={`${caption} ${yen ? figure : ''}`}>
      <HeroAmount
        caption={caption}
        figure={figure}
        unit={isTarget && yen ? t('calculator.every.monthly') : undefined}
        color={yen ? 'money' : 'muted'}
        testID={yen ? (isTarget ? 'target-monthly' : 'calc-result') : undefined}
      >
        <MyriadReading yen={yen ?? 0} />
      </HeroAmount>
      <View style={styles.parts}>
        {end && (
          <>
            <Part label={t('calculator.withoutGrowth')} yen={end.paidYen} testID="calc-principal" />
            <Part
              label={t('calculator.growth')}
              yen={end.totalYen - end.paidYen}
              testID="calc-gain"
            />
          </>
        )}
      </View>
    </ResultPanel>
  );
}

function Part({ label, yen, testID }: { label: string; yen: number; testID: string }) {
  return (
    <View accessible style={layout.tightRow}>
      <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text testID={testID} variant="labelLarge" maxFontSizeMultiplier={1.3} style={layout.digits}>
        {formatYen(yen)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: GUTTER,
  },
});
