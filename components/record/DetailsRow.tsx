import { memo } from 'react';

import { Chip, ChipContent } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAppSelector } from '@/hooks/store';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useDateText } from '@/hooks/useDateText';
import type { RecordDraft } from '@/hooks/useRecordDraft';
import { dayOf, shiftDay, type Day, type WallTime } from '@/lib/domain/days';
import { goalTitle } from '@/lib/domain/goals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { DayPicker } from '@/lib/platform/DayPicker';
import { selectGoal, selectGoals, selectToday } from '@/lib/store/selectors';

/** What fills the pad's place. */
export type Panel = 'pad' | 'note' | 'goal' | 'category';

type Props = {
  selectedDay: Day | null;
  storedAt?: WallTime;
  goalId: string | null;
  hasNote: boolean;
  panel: Panel;
  onChange: (changes: Partial<RecordDraft>) => void;
  onPanel: (panel: Panel) => void;
};

const EARLIEST_OFFERED = '2000-01-01' as Day;

export const DetailsRow = memo(function DetailsRow({
  selectedDay,
  storedAt,
  goalId,
  hasNote,
  panel,
  onChange,
  onPanel,
}: Props) {
  const { t } = useTranslation();
  const dates = useDateText();
  const today = useAppSelector(selectToday);
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  const hasGoals = useAppSelector((state) =>
    selectGoals(state).some(({ status }) => status !== 'archived'),
  );
  const day = selectedDay ?? (storedAt ? dayOf(storedAt) : today);
  const yesterday = shiftDay(today, -1);
  const dayLabel = day === today ? t('common.today') : dates.short(day);
  const goalLabel = goal ? goalTitle(goal) : t('record.goal');
  const isNarrow = useColumnWidth() < 340;
  const toggle = (wanted: Panel) => onPanel(panel === wanted ? 'pad' : wanted);

  return (
    <ChipRow>
      <DayPicker
        testID="record-date"
        label={t('record.date', { day: dayLabel })}
        doneLabel={t('common.done')}
        day={day}
        range={{ from: EARLIEST_OFFERED, to: today }}
        onPick={(picked) => onChange(picked > today ? { hint: 'futureDay' } : { day: picked })}
      >
        <ChipContent icon="calendar-blank-outline" label={dayLabel} />
      </DayPicker>
      <Chip
        testID="record-yesterday"
        role="checkbox"
        label={t('common.yesterday')}
        selected={day === yesterday}
        onPress={() => onChange({ day: day !== yesterday ? yesterday : storedAt ? today : null })}
      />
      <Chip
        testID="record-note-open"
        icon={hasNote ? 'check' : undefined}
        label={t('record.note')}
        aria-expanded={panel === 'note'}
        onPress={() => toggle('note')}
      />
      {(hasGoals || goal) && (
        <Chip
          testID="record-goal"
          label={goal && isNarrow ? goal.emoji : goalLabel}
          aria-label={goalLabel}
          aria-expanded={panel === 'goal'}
          onPress={() => toggle('goal')}
        />
      )}
    </ChipRow>
  );
});
