import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { goalTitle, selectableGoals } from '@/lib/domain/goals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoal, selectGoals } from '@/lib/store/selectors';
import { usePalette } from '@/lib/theme/usePalette';

import { DayChoice, type DayChoiceProps } from './DayChoice';
import { QuietLabel } from './QuietLabel';

/** What fills the pad's place. */
export type Panel = 'pad' | 'note' | 'goal' | 'category';

type Props = DayChoiceProps & {
  noteOnly: boolean;
  goalId: string | null;
  /** The goal that an edited record has, which is offered even when archived. */
  keptGoalId?: string | null;
  note: string | null;
  panel: Panel;
  onPanel: (panel: Panel) => void;
};

/** Date, goal and note. What does not fit on the line wraps, and nothing is cut. */
export const DetailsRow = memo(function DetailsRow({
  noteOnly,
  goalId,
  keptGoalId,
  note,
  panel,
  onPanel,
  ...day
}: Props) {
  const { t } = useTranslation();
  const { line } = usePalette();
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  const goals = selectableGoals(useAppSelector(selectGoals), keptGoalId);
  const goalLabel = goal ? goalTitle(goal) : t('record.goal');
  const isNarrow = useColumnWidth() < 340;
  const isKnownByEmoji = goals.filter(({ emoji }) => emoji === goal?.emoji).length === 1;
  const toggle = (wanted: Panel) => onPanel(panel === wanted ? 'pad' : wanted);

  return (
    <View style={[styles.row, { borderColor: line }]}>
      {!noteOnly && <DayChoice {...day} />}
      {!noteOnly && goals.length > 0 && (
        <Touchable
          testID="record-goal"
          aria-label={goalLabel}
          aria-expanded={panel === 'goal'}
          onPress={() => toggle('goal')}
          style={styles.item}
        >
          <QuietLabel label={goal?.emoji && isNarrow && isKnownByEmoji ? goal.emoji : goalLabel} />
        </Touchable>
      )}
      <Touchable
        testID="record-note-open"
        aria-label={note ? `${t('record.note')}: ${note}` : undefined}
        aria-expanded={panel === 'note'}
        onPress={() => toggle('note')}
        style={styles.item}
      >
        <QuietLabel icon="pencil-outline" label={note ?? t('record.note')} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    marginTop: 2,
  },
  item: { maxWidth: '100%' },
});
