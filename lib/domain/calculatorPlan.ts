import { createPlan, monthlyToReach, type Frequency, type Plan } from './growth';
import { monthlyYenOf, type DailyRate } from './pace';

export type CalculatorQuestion =
  | { mode: 'purchase'; amountYen?: number; frequency: Frequency }
  | { mode: 'pace'; rate: DailyRate | null; startYen: number }
  | { mode: 'target'; targetYen?: number };

/** Each of the calculator's questions as one plan, or null while something is missing. */
export function planFor(
  question: CalculatorQuestion,
  ratePercent?: number,
  years?: number,
): Plan | null {
  if (ratePercent === undefined || years === undefined) return null;
  switch (question.mode) {
    case 'purchase':
      return question.amountYen
        ? createPlan(question.amountYen, question.frequency, ratePercent)
        : null;
    case 'pace':
      return (
        question.rate && {
          ...createPlan(monthlyYenOf(question.rate), 'monthly', ratePercent),
          startYen: question.startYen,
        }
      );
    case 'target':
      return question.targetYen
        ? createPlan(monthlyToReach(question.targetYen, ratePercent, years), 'monthly', ratePercent)
        : null;
  }
}
