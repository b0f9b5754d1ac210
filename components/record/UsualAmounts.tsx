import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { usualAmounts } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

type Props = { categoryId: string; onChange: (changes: { amountYen: number }) => void };

/** Keeps its height with or without amounts, so that changing category moves nothing. */
export const UsualAmounts = memo(function UsualAmounts({ categoryId, onChange }: Props) {
  const { t } = useTranslation();
  const amounts = usualAmounts(
    useAppSelector(selectLedger),
    useAppSelector(selectToday),
    categoryId,
  );
  if (amounts.length === 0) {
    return (
      <View style={styles.prompt}>
        <Text color="muted" centered maxFontSizeMultiplier={1.2}>
          {t('record.prompt')}
        </Text>
      </View>
    );
  }
  return (
    <ChipRow centered>
      <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.4}>
        {t('record.usual')}
      </Text>
      {amounts.map((amountYen) => (
        <Chip
          key={amountYen}
          testID="usual-amount"
          label={formatYen(amountYen)}
          onPress={() => onChange({ amountYen })}
        />
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({ prompt: { height: MIN_TOUCH_SIZE, justifyContent: 'center' } });
