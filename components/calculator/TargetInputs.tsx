import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { Projection } from '@/hooks/useProjection';
import { monthOf, shiftMonth } from '@/lib/domain/days';
import { goalTitle } from '@/lib/domain/goals';
import { monthsToReach, createPlan, TIMES_A_YEAR, YEARS_RULE } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { asSkips, typicalSkip } from '@/lib/domain/pace';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { ROW_INSETS } from '@/lib/theme/tokens';

import { NumberField } from './NumberField';

/** Counted in the user's most frequent skip or, with no records yet, in the calculator's own amount. */
function InSkips({ monthlyYen, exampleYen }: { monthlyYen: number; exampleYen?: number }) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const typical = typicalSkip(useAppSelector(selectLedger));
  const yen = typical?.yen ?? exampleYen;
  if (!yen) return null;
  const { period, count } = asSkips(monthlyYen, yen);
  const words = { count, each: formatYen(yen), period: t(`calculator.every.${period}`) };
  return (
    <Text testID="target-skips" color="muted">
      {typical
        ? t('calculator.inCategorySkips', {
            ...words,
            category: getCategoryDisplay(typical.categoryId).name,
          })
        : t('calculator.inSkips', words)}
    </Text>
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
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const months = monthsToReach(targetYen, createPlan(monthlyYen, 'monthly', rate));
  const monthly = formatYen(monthlyYen);
  return (
    <Text testID="target-arrival" variant="titleSmall" aria-live="polite">
      {months === null
        ? t('calculator.outOfReach', { monthly, years: YEARS_RULE.max })
        : // The first payment falls at the end of this month.
          t('calculator.arrival', {
            monthly,
            count: months,
            month: formatDate(t, shiftMonth(monthOf(today), months - 1), 'monthYear'),
          })}
    </Text>
  );
}

export function TargetInputs({ projection }: { projection: Projection }) {
  const { t } = useTranslation();
  const { inputs, choose, goals, goal, targetYen, plan, pace, rate } = projection;
  const { read } = inputs.monthly;
  const monthlyYen = read.error === 'empty' ? pace.monthlyYen : read.value;
  const inSkips = plan && (
    <InSkips
      monthlyYen={plan.yearlyYen / TIMES_A_YEAR.monthly}
      exampleYen={inputs.amount.read.value}
    />
  );

  return (
    <ListCard>
      {goals.length > 0 && (
        <View style={layout.inset}>
          <ChipRow inset={ROW_INSETS.paddingHorizontal}>
            <Chip
              testID="target-typed"
              label={t('calculator.anyAmount')}
              selected={!goal}
              onPress={() => choose({ goalId: null })}
            />
            {goals.map((each) => (
              <Chip
                key={each.id}
                testID={`target-goal-${each.id}`}
                label={goalTitle(each)}
                selected={each.id === goal?.id}
                onPress={() => choose({ goalId: each.id })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {goal ? (
        <View style={layout.inset}>
          <Text testID="target-left" variant="titleSmall">
            {t('goals.toGo', { amount: formatYen(targetYen ?? 0) })}
          </Text>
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
    </ListCard>
  );
}
