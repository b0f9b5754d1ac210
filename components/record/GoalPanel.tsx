import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { goalTitle, selectableGoals } from '@/lib/domain/goals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectGoals } from '@/lib/store/selectors';

type Props = {
  selectedId: string | null;
  keptId?: string | null;
  onSelect: (id: string | null) => void;
};

export function GoalPanel({ selectedId, keptId, onSelect }: Props) {
  const { t } = useTranslation();
  const goals = selectableGoals(useAppSelector(selectGoals), keptId);
  return (
    <ScrollView style={styles.panel} keyboardShouldPersistTaps="handled">
      <Text variant="bodySmall" color="muted" style={styles.label}>
        {t('record.countToward')}
      </Text>
      <View role="radiogroup" aria-label={t('record.countToward')} style={layout.wrap}>
        <Chip
          testID="goal-chip-none"
          label={t('record.noGoal')}
          selected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {goals.map((each) => (
          <Chip
            key={each.id}
            testID={`goal-chip-${each.id}`}
            label={goalTitle(each)}
            selected={each.id === selectedId}
            onPress={() => onSelect(each.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { height: 192, flexGrow: 0, flexShrink: 0 },
  label: { paddingVertical: 6 },
});
