import { useState } from 'react';
import { View } from 'react-native';

import { Donut } from '@/components/ui/Donut';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import {
  formatShare,
  rankCategories,
  type BreakdownPeriod,
  type CategoryShare,
} from '@/lib/domain/breakdown';
import type { DayRange, Month } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { summariseRange, tallyIn } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger } from '@/lib/store/selectors';
import { distinctShades } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { CategoryRanking } from './CategoryRanking';

type Props = {
  ranking: ReturnType<typeof rankCategories>;
  rangeName: string;
  month?: Month;
  /** The same days of the period before, where there is one. */
  comparison: {
    range: DayRange;
    period: Exclude<BreakdownPeriod, 'all'>;
    isPartial: boolean;
  } | null;
};

/** The donut and its ranked rows. */
export function BreakdownChart({
  ranking: { yen, count, shares },
  rangeName,
  month,
  comparison,
}: Props) {
  const { t } = useTranslation();
  const { dark } = usePalette();
  const getCategoryDisplay = useCategoryDisplay();
  const ledger = useAppSelector(selectLedger);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const nameOf = (id: string) => getCategoryDisplay(id).name;
  const colors = distinctShades(
    shares.map(({ categoryId }) => getCategoryDisplay(categoryId).color),
    dark,
  );
  const selected = shares.find(({ categoryId }) => categoryId === selectedId);
  const before = comparison && summariseRange(ledger, comparison.range);
  const isComparable = before !== null && before.count > 0;

  function describeChange({ categoryId, yen: now }: CategoryShare) {
    const change = now - tallyIn(before ?? undefined, { categoryId }).yen;
    const kind = change > 0 ? 'rise' : change < 0 ? 'fall' : 'level';
    return t(`breakdown.${kind}`, { amount: formatYen(Math.abs(change)) });
  }

  return (
    <>
      <Donut
        slices={shares.map(({ categoryId, yen: value }, rank) => ({
          key: categoryId,
          value,
          color: colors[rank] ?? '',
        }))}
        selectedKey={selected?.categoryId}
        onSelect={setSelectedId}
        caption={
          selected
            ? `${nameOf(selected.categoryId)} · ${formatShare(selected.percent)}`
            : t('common.skips', { count })
        }
        figure={formatYen(selected?.yen ?? yen)}
        summary={t('breakdown.summary', {
          period: rangeName,
          total: formatYen(yen),
          shares: shares
            .slice(0, 5)
            .map(({ categoryId, percent }) => `${nameOf(categoryId)} ${formatShare(percent)}`)
            .join(t('common.listSeparator')),
        })}
      />
      <View style={layout.stack}>
        <CategoryRanking
          list="share"
          shares={shares}
          month={month}
          colors={colors}
          describe={isComparable ? describeChange : undefined}
        />
        {comparison && isComparable && (
          <Text variant="bodySmall" color="muted" centered>
            {t(comparison.isPartial ? 'breakdown.comparedPartly' : 'breakdown.compared', {
              period: t(`breakdown.previous.${comparison.period}`),
            })}
          </Text>
        )}
      </View>
    </>
  );
}
