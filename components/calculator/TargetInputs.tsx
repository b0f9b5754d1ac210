import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import type { Calculator } from '@/hooks/useCalculator';
import { goalTitle, progressOf } from '@/lib/domain/goals';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger } from '@/lib/store/selectors';
import { ROW_INSETS } from '@/lib/theme/tokens';

import { NumberField } from './NumberField';

type Props = { calculator: Calculator; onFocus: () => void };

export function TargetInputs({ calculator: { inputs, choose, goals, goal }, onFocus }: Props) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);

  return (
    <ListCard>
      {goals.length > 0 && (
        <View style={styles.goals}>
          <ChipRow inset={ROW_INSETS.paddingHorizontal}>
            <Chip
              testID="target-typed"
              label={t('calculator.anyAmount')}
              selected={!goal}
              onPress={() => choose({ goalId: undefined })}
            />
            {goals.map((each) => (
              <Chip
                key={each.id}
                testID={`target-goal-${each.id}`}
                label={goalTitle(each)}
                selected={each === goal}
                onPress={() => choose({ goalId: each.id })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {goal ? (
        <FieldGroup label={goalTitle(goal)}>
          <Text testID="target-left" variant="titleSmall">
            {t('goals.toGo', { amount: formatYen(progressOf(goal, ledger).leftYen) })}
          </Text>
        </FieldGroup>
      ) : (
        <NumberField input={inputs.target} onFocus={onFocus} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ goals: { ...ROW_INSETS, paddingVertical: 6 } });
