import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { usualAmounts } from '@/lib/domain/habits';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectRecordCount, selectToday } from '@/lib/store/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

type Props = { categoryId: string; onSelect: (yen: number) => void };

/** Keeps its height with or without amounts, so that changing category moves nothing. */
export const UsualAmounts = memo(function UsualAmounts({ categoryId, onSelect }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { icon, color } = useCategoryDisplay()(categoryId);
  // Read once, so that the row holds still while the sheet saves and closes.
  const [state] = useState(store.getState);
  if (selectRecordCount(state) === 0) return null;
  const amounts = usualAmounts(selectLedger(state), selectToday(state), categoryId);

  return (
    <ChipRow>
      <View style={[layout.tightRow, styles.label]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.2}>
          {t(amounts.length ? 'record.usual' : 'record.noUsual')}
        </Text>
      </View>
      {amounts.map((yen) => (
        <Chip
          key={yen}
          testID="usual-amount"
          label={formatYen(yen)}
          tint={color}
          onPress={() => onSelect(yen)}
        />
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({ label: { height: MIN_TOUCH_SIZE, paddingLeft: 4 } });
