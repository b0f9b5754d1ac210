import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import type { DayRange } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { summariseRange, tallyIn } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger } from '@/lib/store/selectors';

export function RangeTotal({ range, categoryId }: { range: DayRange; categoryId: string | null }) {
  const { t } = useTranslation();
  const { yen, count } = tallyIn(summariseRange(useAppSelector(selectLedger), range), {
    categoryId,
  });
  return (
    <View accessible style={layout.tightRow}>
      <Text
        testID="history-total"
        variant="titleMedium"
        color="money"
        maxFontSizeMultiplier={1.4}
        style={layout.digits}
      >
        {formatYen(yen)}
      </Text>
      <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.4}>
        {t('common.records', { count })}
      </Text>
    </View>
  );
}
