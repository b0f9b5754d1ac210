import { View } from 'react-native';

import { CategoryFilter } from '@/components/categories/CategoryFilter';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { SwitchItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { openRecord } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import type { Projection } from '@/hooks/useProjection';
import { formatYen } from '@/lib/domain/money';
import { PACE_NEEDS } from '@/lib/domain/pace';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { calculatorViewed } from '@/lib/store/sessionSlice';
import { ROW_INSETS } from '@/lib/theme/tokens';

export function PaceInputs({
  projection: { pace, categoryId, savedYen, choices, choose },
}: {
  projection: Projection;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { monthlyYen, count, days } = pace;
  const missing = [
    count < PACE_NEEDS.records && t('calculator.moreSkips', { count: PACE_NEEDS.records - count }),
    days < PACE_NEEDS.days && t('calculator.moreDays', { count: PACE_NEEDS.days - days }),
  ].filter(Boolean);

  return (
    <ListCard>
      <View style={[layout.inset, layout.stack]}>
        <CategoryFilter
          name="pace"
          inset={ROW_INSETS.paddingHorizontal}
          selectedId={categoryId}
          onSelect={(id) => dispatch(calculatorViewed({ categoryId: id }))}
        />
        {monthlyYen === null ? (
          <>
            <Text testID="pace-missing">
              {t('calculator.paceMissing', {
                ...PACE_NEEDS,
                missing: missing.join(t('calculator.and')),
              })}
            </Text>
            <Button
              mode="outlined"
              label={t('record.title')}
              onPress={() => openRecord(categoryId ? { category: categoryId } : {})}
            />
          </>
        ) : (
          <Text testID="pace-basis" variant="titleSmall">
            {t('calculator.paceBasis', { monthly: formatYen(monthlyYen), count, days })}
          </Text>
        )}
      </View>
      {monthlyYen !== null && (
        <SwitchItem
          testID="pace-from-saved"
          title={t('calculator.fromSaved')}
          description={formatYen(savedYen)}
          value={choices.fromSaved}
          onValueChange={(fromSaved) => choose({ fromSaved })}
        />
      )}
    </ListCard>
  );
}
