import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import type { Calculator } from '@/hooks/useCalculator';
import { useSavingRate, type CalculatorInput } from '@/hooks/useCalculatorInputs';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useGoalOutlook } from '@/hooks/useGoalOutlook';
import { monthOf, shiftMonth } from '@/lib/domain/days';
import { monthsToReach, TIMES_A_YEAR, YEARS_RULE } from '@/lib/domain/growth';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { asSkips, skipsToCover } from '@/lib/domain/ownTerms';
import { monthlyRate, monthlyYenOf, type DailyRate } from '@/lib/domain/pace';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectPace, selectToday, selectTypicalSkip } from '@/lib/store/selectors';

import { NumberField } from './NumberField';

/** A rate that is needed, or a sum, counted in the user's typical skip. */
function InSkips({ needed }: { needed: DailyRate | number }) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const typical = useAppSelector(selectTypicalSkip);
  if (!typical) return null;
  const { period, count } =
    typeof needed === 'number'
      ? { period: 'all' as const, count: skipsToCover(needed, typical.yen) }
      : asSkips(needed, typical.yen);
  return (
    <Text testID="target-skips" color="muted" centered>
      {t('calculator.inSkips', {
        count,
        each: formatYen(typical.yen),
        period: t(`calculator.inEach.${period}`),
        category: getCategoryDisplay(typical.categoryId).name,
      })}
    </Text>
  );
}

function ArrivalCard({ monthly, text }: { monthly: CalculatorInput; text: string | null }) {
  const { t } = useTranslation();
  const { rate } = useAppSelector(selectPace);
  const placeholder = rate
    ? t('calculator.myPace', { monthly: formatYen(monthlyYenOf(rate)) })
    : t('calculator.monthlyExample');
  return (
    <Card>
      <NumberField optional input={monthly} placeholder={placeholder}>
        {text && (
          <Text testID="target-arrival" variant="titleSmall" aria-live="polite">
            {text}
          </Text>
        )}
      </NumberField>
    </Card>
  );
}

function GoalArrival({ goal, monthly }: { goal: Goal; monthly: CalculatorInput }) {
  const { needed, leftYen, arrivalText } = useGoalOutlook(goal, useSavingRate(monthly));
  return (
    <>
      {needed && <InSkips needed={needed.per === 'daily' ? leftYen : monthlyRate(needed.yen)} />}
      <ArrivalCard monthly={monthly} text={arrivalText} />
    </>
  );
}

export function TargetArrival({ calculator: { goal, inputs, plan } }: { calculator: Calculator }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const rate = useSavingRate(inputs.monthly);
  if (goal) return <GoalArrival goal={goal} monthly={inputs.monthly} />;

  function describe(targetYen: number, monthlyYen: number, ratePercent: number) {
    const count = monthsToReach(targetYen, monthlyYen, ratePercent);
    const monthly = formatYen(monthlyYen);
    if (count === null) return t('calculator.outOfReach', { monthly, years: YEARS_RULE.max });
    return t('calculator.arrival', {
      monthly,
      count,
      month: formatDate(t, shiftMonth(monthOf(today), count), 'monthYear'),
    });
  }

  const targetYen = inputs.target.parsed.value;
  return (
    <>
      {plan && <InSkips needed={{ yen: plan.yearlyYen, days: TIMES_A_YEAR.daily }} />}
      <ArrivalCard
        monthly={inputs.monthly}
        text={
          targetYen && rate && plan
            ? describe(targetYen, monthlyYenOf(rate), plan.ratePercent)
            : null
        }
      />
    </>
  );
}
