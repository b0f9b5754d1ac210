import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Txt } from '@/components/ui/Txt';
import { useSelect } from '@/hooks/useStore';
import { goalTitle } from '@/lib/domain/goals';
import { useWords } from '@/lib/i18n/useWords';
import { selectGoals } from '@/lib/store/selectors';

type Props = {
  chosenId: string | null;
  keptId?: string | null;
  onChoose: (id: string | null) => void;
};

export function GoalPanel({ chosenId, keptId, onChoose }: Props) {
  const { t } = useWords();
  const goals = useSelect(selectGoals).filter(
    ({ id, status }) => status !== 'archived' || id === keptId,
  );
  return (
    <ScrollView style={styles.panel} keyboardShouldPersistTaps="handled">
      <Txt kind="detail" ink="muted" style={styles.label}>
        {t('record.countToward')}
      </Txt>
      <View role="radiogroup" aria-label={t('record.countToward')} style={layout.wrap}>
        <Chip
          testID="goal-chip-none"
          label={t('record.noGoal')}
          chosen={chosenId === null}
          onPress={() => onChoose(null)}
        />
        {goals.map((each) => (
          <Chip
            key={each.id}
            testID={`goal-chip-${each.id}`}
            label={goalTitle(each)}
            chosen={each.id === chosenId}
            onPress={() => onChoose(each.id)}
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
