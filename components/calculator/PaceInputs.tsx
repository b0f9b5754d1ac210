import { View } from 'react-native';

import { CategoryFilter } from '@/components/categories/CategoryFilter';
import { ActionButton } from '@/components/ui/ActionButton';
import { RowsCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import { openRecord } from '@/hooks/navigation';
import type { Projection } from '@/hooks/useProjection';
import { useSend } from '@/hooks/useStore';
import { formatYen } from '@/lib/domain/money';
import { PACE_NEEDS } from '@/lib/domain/pace';
import { useWords } from '@/lib/i18n/useWords';
import { calculatorViewed } from '@/lib/store/sessionSlice';
import { ROW_INSETS } from '@/lib/theme/tokens';

export function PaceInputs({
  projection: { pace, categoryId, savedYen, choices, choose },
}: {
  projection: Projection;
}) {
  const { t } = useWords();
  const send = useSend();
  const { monthlyYen, count, days } = pace;
  const missing = [
    count < PACE_NEEDS.records && t('calculator.moreSkips', { count: PACE_NEEDS.records - count }),
    days < PACE_NEEDS.days && t('calculator.moreDays', { count: PACE_NEEDS.days - days }),
  ].filter(Boolean);

  return (
    <RowsCard>
      <View style={[layout.inset, layout.stack]}>
        <CategoryFilter
          name="pace"
          inset={ROW_INSETS.paddingHorizontal}
          chosenId={categoryId}
          onChoose={(id) => send(calculatorViewed({ categoryId: id }))}
        />
        {monthlyYen === null ? (
          <>
            <Txt testID="pace-missing">
              {t('calculator.paceMissing', {
                ...PACE_NEEDS,
                missing: missing.join(t('calculator.and')),
              })}
            </Txt>
            <ActionButton
              look="outlined"
              label={t('record.title')}
              onPress={() => openRecord(categoryId ? { category: categoryId } : {})}
            />
          </>
        ) : (
          <Txt testID="pace-basis" kind="strong">
            {t('calculator.paceBasis', { monthly: formatYen(monthlyYen), count, days })}
          </Txt>
        )}
      </View>
      {monthlyYen !== null && (
        <SwitchRow
          testID="pace-from-saved"
          title={t('calculator.fromSaved')}
          detail={formatYen(savedYen)}
          on={choices.fromSaved}
          onChange={(fromSaved) => choose({ fromSaved })}
        />
      )}
    </RowsCard>
  );
}
