import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '@/components/categories/CategoryFilter';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { SwitchItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { openRecord } from '@/hooks/navigation';
import type { Calculator } from '@/hooks/useCalculator';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useDateText } from '@/hooks/useDateText';
import { dayOf } from '@/lib/domain/days';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { monthlyYenOf, PACE_RULES, type Pace } from '@/lib/domain/pace';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROW_INSETS } from '@/lib/theme/tokens';

function MissingPace({
  pace: { missing, isAfterBreak, count },
  categoryId,
}: {
  pace: Pace;
  categoryId: string | null;
}) {
  const { t } = useTranslation();
  const lines = [
    isAfterBreak && t('calculator.afterBreak', { days: PACE_RULES.longestBreak }),
    t('calculator.paceNeeds', { days: PACE_RULES.recordedDays, wait: PACE_RULES.daysSinceFirst }),
    count > 0 &&
      missing.recordedDays > 0 &&
      t('calculator.moreRecordedDays', { count: missing.recordedDays }),
    count > 0 &&
      missing.waitingDays > 0 &&
      t('calculator.moreWaiting', { count: missing.waitingDays }),
  ];
  return (
    <>
      <Text testID="pace-missing">{lines.filter(Boolean).join(t('common.sentenceSeparator'))}</Text>
      <Button
        mode="outlined"
        label={t('record.title')}
        onPress={() => openRecord({ category: categoryId ?? undefined })}
      />
    </>
  );
}

export function PaceInputs({
  calculator: { choices, choose, savedYen },
  pace,
}: {
  calculator: Calculator;
  pace: Pace;
}) {
  const { t } = useTranslation();
  const dates = useDateText();
  const getCategoryDisplay = useCategoryDisplay();
  const { rate, count, since, oneOffs } = pace;
  const describe = ({ amountYen, note, categoryId, occurredAt }: Skip) =>
    `${formatYen(amountYen)} ${note ?? getCategoryDisplay(categoryId).name} (${dates.short(dayOf(occurredAt))})`;

  return (
    <ListCard>
      <View style={[layout.inset, styles.basis]}>
        <CategoryFilter
          name="pace"
          inset={ROW_INSETS.paddingHorizontal}
          selectedId={choices.categoryId}
          onSelect={(id) => choose({ categoryId: id ?? undefined })}
        />
        {rate && since ? (
          <View testID="pace-basis" accessible>
            <View style={layout.tightRow}>
              <Text testID="pace-monthly" variant="titleMedium" style={layout.digits}>
                {formatYen(monthlyYenOf(rate))}
              </Text>
              <Text color="muted">{t('calculator.every.monthly')}</Text>
            </View>
            <Text variant="bodySmall" color="muted">
              {t('calculator.paceBasis', { count, day: dates.short(since) })}
            </Text>
          </View>
        ) : (
          <MissingPace pace={pace} categoryId={choices.categoryId} />
        )}
      </View>
      {oneOffs.length > 0 && (
        <SwitchItem
          testID="pace-one-offs"
          title={t('calculator.countOneOffs')}
          description={t(choices.countsOneOffs ? 'calculator.counted' : 'calculator.leftOut', {
            skips: oneOffs.map(describe).join(t('common.listSeparator')),
          })}
          value={choices.countsOneOffs}
          onValueChange={(countsOneOffs) => choose({ countsOneOffs })}
        />
      )}
      {rate && (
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

const styles = StyleSheet.create({ basis: { paddingTop: 6, gap: 6 } });
