import { HeroAmount } from '@/components/ui/HeroAmount';
import { Text } from '@/components/ui/Text';
import { useSavingRate, type CalculatorInput } from '@/hooks/useCalculatorInputs';
import { useGoalOutlook } from '@/hooks/useGoalOutlook';
import type { Goal } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { MyriadReading } from './MyriadReading';
import { ResultPanel } from './ResultPanel';

/** What a goal's deadline needs or, with none to meet, what is left. */
export function GoalResult({ goal, monthly }: { goal: Goal; monthly: CalculatorInput }) {
  const { t } = useTranslation();
  const { leftYen, needed, isOverdue, statusText, isOnTrack } = useGoalOutlook(
    goal,
    useSavingRate(monthly),
  );
  const day = goal.deadline && formatDate(t, goal.deadline, 'dayYear');
  const caption = needed
    ? t('goals.toMeet', { day })
    : isOverdue
      ? t('goals.overdue', { day })
      : t('goals.leftNoDeadline');
  const yen = needed?.yen ?? leftYen;
  const figure = formatYen(yen);

  return (
    <ResultPanel spoken={`${caption} ${figure}`}>
      <HeroAmount
        caption={caption}
        figure={figure}
        unit={needed ? t(`calculator.every.${needed.per}`) : t('goals.left')}
        testID={needed ? 'target-monthly' : undefined}
      >
        <MyriadReading yen={yen} />
      </HeroAmount>
      {statusText && (
        <Text
          testID="target-status"
          variant="labelLarge"
          color={isOnTrack ? 'money' : 'text'}
          centered
          maxFontSizeMultiplier={1.3}
        >
          {statusText}
        </Text>
      )}
    </ResultPanel>
  );
}
