import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { layout } from '@/components/ui/layout';
import { Txt } from '@/components/ui/Txt';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import type { Projection } from '@/hooks/useProjection';
import { useSelect } from '@/hooks/useStore';
import { monthOf, shiftMonth } from '@/lib/domain/days';
import { goalTitle } from '@/lib/domain/goals';
import { monthsToReach, planFor, TIMES_A_YEAR, YEARS_RULE } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { asSkips, typicalSkip } from '@/lib/domain/pace';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { ROW_INSETS } from '@/lib/theme/tokens';

import { NumberField } from './NumberField';

/** Counted in the user's most frequent skip or, with no records yet, in the calculator's own amount. */
function InSkips({ monthlyYen, exampleYen }: { monthlyYen: number; exampleYen?: number }) {
  const { t } = useWords();
  const lookOf = useCategoryLooks();
  const typical = typicalSkip(useSelect(selectLedger));
  const yen = typical?.yen ?? exampleYen;
  if (!yen) return null;
  const { period, count } = asSkips(monthlyYen, yen);
  const words = { count, each: formatYen(yen), period: t(`calculator.every.${period}`) };
  return (
    <Txt testID="target-skips" ink="muted">
      {typical
        ? t('calculator.inCategorySkips', { ...words, category: lookOf(typical.categoryId).name })
        : t('calculator.inSkips', words)}
    </Txt>
  );
}

function Arrival({
  targetYen,
  monthlyYen,
  rate,
}: {
  targetYen: number;
  monthlyYen: number;
  rate: number;
}) {
  const { t } = useWords();
  const today = useSelect(selectToday);
  const months = monthsToReach(targetYen, planFor(monthlyYen, 'monthly', rate));
  const monthly = formatYen(monthlyYen);
  return (
    <Txt testID="target-arrival" kind="strong" aria-live="polite">
      {months === null
        ? t('calculator.outOfReach', { monthly, years: YEARS_RULE.max })
        : // The first payment falls at the end of this month.
          t('calculator.arrival', {
            monthly,
            count: months,
            month: formatDate(t, shiftMonth(monthOf(today), months - 1), 'monthYear'),
          })}
    </Txt>
  );
}

export function TargetInputs({ projection }: { projection: Projection }) {
  const { t } = useWords();
  const { inputs, choose, goals, goal, targetYen, plan, pace, rate } = projection;
  const { read } = inputs.monthly;
  const monthlyYen = read.fault === 'empty' ? pace.monthlyYen : read.value;
  const inSkips = plan && (
    <InSkips
      monthlyYen={plan.yearlyYen / TIMES_A_YEAR.monthly}
      exampleYen={inputs.amount.read.value}
    />
  );

  return (
    <RowsCard>
      {goals.length > 0 && (
        <View style={layout.inset}>
          <ChipStrip inset={ROW_INSETS.paddingHorizontal}>
            <Chip
              testID="target-typed"
              label={t('calculator.anyAmount')}
              chosen={!goal}
              onPress={() => choose({ goalId: null })}
            />
            {goals.map((each) => (
              <Chip
                key={each.id}
                testID={`target-goal-${each.id}`}
                label={goalTitle(each)}
                chosen={each.id === goal?.id}
                onPress={() => choose({ goalId: each.id })}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      {goal ? (
        <View style={layout.inset}>
          <Txt testID="target-left" kind="strong">
            {t('goals.toGo', { amount: formatYen(targetYen ?? 0) })}
          </Txt>
          {inSkips}
        </View>
      ) : (
        <NumberField input={inputs.target}>{inSkips}</NumberField>
      )}
      <NumberField
        optional
        input={inputs.monthly}
        placeholder={
          pace.monthlyYen === null
            ? t('calculator.monthlyExample')
            : t('calculator.myPace', { monthly: formatYen(pace.monthlyYen) })
        }
      >
        {typeof monthlyYen === 'number' && targetYen !== undefined && rate !== undefined && (
          <Arrival targetYen={targetYen} monthlyYen={monthlyYen} rate={rate} />
        )}
      </NumberField>
    </RowsCard>
  );
}
