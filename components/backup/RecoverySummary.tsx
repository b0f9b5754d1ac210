import { Text } from '@/components/ui/Text';
import { formatYen } from '@/lib/domain/money';
import { summariseAll } from '@/lib/domain/totals';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Recovery } from '@/lib/store/storage/recover';

const MONTHS_NAMED = 6;

/** What can still be read and what cannot, so that a part is never taken for the whole. */
export function RecoverySummary({
  recovery: { state, missing, isHeadDamaged, isIndexDamaged },
}: {
  recovery: Recovery;
}) {
  const { t } = useTranslation();
  const { ledger, categories, goals } = state.userData;
  const { count, yen } = summariseAll(ledger);

  const months = missing.slice(0, MONTHS_NAMED).map(({ month, count: lost }) => {
    const name = formatDate(t, month, 'monthYear');
    return lost === null
      ? t('recovery.someIn', { month: name })
      : t('recovery.countIn', { count: lost, month: name });
  });
  if (missing.length > MONTHS_NAMED)
    months.push(t('recovery.moreMonths', { count: missing.length - MONTHS_NAMED }));
  const lines = [
    months.length > 0 && t('recovery.missing', { months: months.join(t('common.listSeparator')) }),
    isIndexDamaged ? t('recovery.cannotTell') : months.length === 0 && t('recovery.noneMissing'),
    isHeadDamaged && t('recovery.defaults'),
  ];

  return (
    <>
      <Text variant="titleSmall">
        {t('recovery.kept', {
          items: [
            t('common.records', { count }),
            formatYen(yen),
            t('backup.categories', { count: categories.length }),
            t('backup.goals', { count: goals.length }),
          ].join(' · '),
        })}
      </Text>
      <Text>{lines.filter(Boolean).join(t('common.sentenceSeparator'))}</Text>
    </>
  );
}
