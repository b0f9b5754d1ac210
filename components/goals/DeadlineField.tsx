import { View } from 'react-native';

import { ChipContent } from '@/components/ui/Chip';
import { HelperText } from '@/components/ui/HelperText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useRevealedOnSubmit } from '@/components/ui/useRevealedOnSubmit';
import { useAppSelector } from '@/hooks/store';
import { ALL_DAYS, type Day } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { DayPicker } from '@/lib/platform/DayPicker';
import { selectToday } from '@/lib/store/selectors';

type Props = {
  deadline: Day | null;
  isRefused: boolean;
  onChange: (changes: { deadline?: Day | null; isDeadlineRefused: boolean }) => void;
};

export function DeadlineField({ deadline, isRefused, onChange }: Props) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const field = useRevealedOnSubmit(isRefused);
  const shown = deadline ? formatDate(t, deadline, 'dayYear') : t('goals.noDeadline');
  return (
    <View ref={field} collapsable={false} style={layout.inset}>
      <Text variant="bodySmall" color="muted">
        {t('goals.deadline')}
      </Text>
      <View style={layout.wrap}>
        <DayPicker
          testID="goal-deadline"
          label={`${t('goals.deadline')}: ${shown}`}
          doneLabel={t('common.done')}
          day={isRefused ? null : deadline}
          range={{ from: today, to: ALL_DAYS.to }}
          onPick={(day) =>
            onChange(
              day ? { deadline: day, isDeadlineRefused: false } : { isDeadlineRefused: true },
            )
          }
        >
          <ChipContent icon="calendar-blank-outline" label={shown} />
        </DayPicker>
        {(deadline || isRefused) && (
          <IconButton
            testID="goal-deadline-clear"
            icon="close"
            label={t('goals.clearDeadline')}
            onPress={() => onChange({ deadline: null, isDeadlineRefused: false })}
          />
        )}
      </View>
      <HelperText testID="goal-error">{isRefused && t('goals.deadlineRefused')}</HelperText>
    </View>
  );
}
