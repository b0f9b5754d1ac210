import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { openHeldItem, openRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import type { CalculatorInput } from '@/hooks/useCalculatorInputs';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { topGoal } from '@/lib/domain/goals';
import { AMOUNT_RULE, TIMES_A_YEAR, type Frequency } from '@/lib/domain/growth';
import { groupDigits } from '@/lib/domain/money';
import { priceInOwnTerms } from '@/lib/domain/ownTerms';
import { parseNumber } from '@/lib/domain/parseNumber';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals, selectPace, selectTypicalSkip } from '@/lib/store/selectors';
import { GAP } from '@/lib/theme/tokens';

/** A price in the user's own terms, as far as there is data for them. */
function useOwnTerms(yen: number): string[] {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const typical = useAppSelector(selectTypicalSkip);
  const { rate } = useAppSelector(selectPace);
  const goal = useAppSelector((state) => topGoal(selectGoals(state)));

  const { skipCount, span, percent } = priceInOwnTerms(yen, {
    skipYen: typical?.yen,
    rate,
    targetYen: goal?.targetYen,
  });
  return [
    typical &&
      skipCount &&
      t('calculator.asSkips', {
        count: skipCount,
        category: getCategoryDisplay(typical.categoryId).name,
      }),
    span && t('calculator.asTime', { time: t(`common.${span.unit}`, { count: span.count }) }),
    goal && percent && t('calculator.asGoal', { percent: groupDigits(percent), goal: goal.name }),
  ].filter((term) => typeof term === 'string');
}

export function PurchaseDecision({
  amount,
  frequency,
}: {
  amount: CalculatorInput;
  frequency: Frequency;
}) {
  const { t } = useTranslation();
  // The buttons take the amount as it is typed that instant, not after the pause.
  const typedYen = parseNumber(amount.text, AMOUNT_RULE).value;
  const terms = useOwnTerms(
    (amount.parsed.value ?? 0) * (frequency === 'once' ? 1 : TIMES_A_YEAR[frequency]),
  );

  return (
    <View style={styles.decision}>
      {terms.length > 0 && (
        <Text testID="calc-terms" centered maxFontSizeMultiplier={1.5}>
          {t(frequency === 'once' ? 'calculator.priceIs' : 'calculator.yearIs', {
            terms: terms.join(' · '),
          })}
        </Text>
      )}
      <View style={[layout.wrap, styles.buttons]}>
        <Button
          testID="calc-record"
          label={t('calculator.record')}
          disabled={!typedYen}
          onPress={() => openRecord({ amount: typedYen })}
          style={styles.button}
        />
        <Button
          testID="calc-later"
          mode="outlined"
          label={t('later.title')}
          disabled={!typedYen}
          onPress={() => openHeldItem({ amount: typedYen })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  decision: { gap: GAP },
  buttons: { rowGap: 6 },
  button: { flexGrow: 1 },
});
