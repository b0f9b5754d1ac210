import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { Txt } from '@/components/ui/Txt';
import { useSelect } from '@/hooks/useStore';
import { usualAmounts } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { TOUCH } from '@/lib/theme/tokens';

type Props = { categoryId: string; onChange: (changes: { amountYen: number }) => void };

/** Keeps its height with or without amounts, so that changing category moves nothing. */
export const UsualAmounts = memo(function UsualAmounts({ categoryId, onChange }: Props) {
  const { t } = useWords();
  const amounts = usualAmounts(useSelect(selectLedger), useSelect(selectToday), categoryId);
  if (amounts.length === 0) {
    return (
      <View style={styles.prompt}>
        <Txt ink="muted" centred maxFontSizeMultiplier={1.2}>
          {t('record.prompt')}
        </Txt>
      </View>
    );
  }
  return (
    <ChipStrip centred>
      <Txt kind="detail" ink="muted" maxFontSizeMultiplier={1.4}>
        {t('record.usual')}
      </Txt>
      {amounts.map((amountYen) => (
        <Chip
          key={amountYen}
          testID="usual-amount"
          label={formatYen(amountYen)}
          onPress={() => onChange({ amountYen })}
        />
      ))}
    </ChipStrip>
  );
});

const styles = StyleSheet.create({ prompt: { height: TOUCH, justifyContent: 'center' } });
