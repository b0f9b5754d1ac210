import { View } from 'react-native';

import { ChipContent } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { ALL_DAYS, type Day } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { DayPicker } from '@/lib/platform/DayPicker';
import { selectToday } from '@/lib/store/selectors';

type Props = { deadline: Day | null; onChange: (deadline: Day | null) => void };

export function DeadlineField({ deadline, onChange }: Props) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const shown = deadline ? formatDate(t, deadline, 'dayYear') : t('goals.noDeadline');
  return (
    <View style={layout.inset}>
      <Text variant="bodySmall" color="muted">
        {t('goals.deadline')}
      </Text>
      <View style={layout.wrap}>
        <DayPicker
          testID="goal-deadline"
          label={`${t('goals.deadline')}: ${shown}`}
          doneLabel={t('common.done')}
          day={deadline ?? today}
          range={{ from: today, to: ALL_DAYS.to }}
          onPick={onChange}
        >
          <ChipContent icon="calendar-blank-outline" label={shown} />
        </DayPicker>
        {deadline && (
          <IconButton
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
