import { View } from 'react-native';

import { ChipFace } from '@/components/ui/Chip';
import { IconTap } from '@/components/ui/IconTap';
import { layout } from '@/components/ui/layout';
import { Txt } from '@/components/ui/Txt';
import { useSelect } from '@/hooks/useStore';
import { ALL_DAYS, type Day } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { DayPicker } from '@/lib/platform/DayPicker';
import { selectToday } from '@/lib/store/selectors';

type Props = { deadline: Day | null; onChange: (deadline: Day | null) => void };

export function DeadlineField({ deadline, onChange }: Props) {
  const { t } = useWords();
  const today = useSelect(selectToday);
  const shown = deadline ? formatDate(t, deadline, 'dayYear') : t('goals.noDeadline');
  return (
    <View style={layout.inset}>
      <Txt kind="detail" ink="muted">
        {t('goals.deadline')}
      </Txt>
      <View style={layout.wrap}>
        <DayPicker
          testID="goal-deadline"
          label={`${t('goals.deadline')}: ${shown}`}
          doneLabel={t('common.done')}
          day={deadline ?? today}
          range={{ from: today, to: ALL_DAYS.to }}
          onPick={onChange}
        >
          <ChipFace icon="calendar-blank-outline" label={shown} />
        </DayPicker>
        {deadline && (
          <IconTap
            testID="goal-deadline-clear"
            icon="close"
            label={t('goals.clearDeadline')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
