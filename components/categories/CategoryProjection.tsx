import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openTab } from '@/hooks/navigation';
import { useSelect, useSend } from '@/hooks/useStore';
import { DEFAULT_YEARS, planFor, pointAt } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { paceOn } from '@/lib/domain/pace';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectSettings, selectToday } from '@/lib/store/selectors';
import { calculatorViewed } from '@/lib/store/sessionSlice';

export function CategoryProjection({ categoryId }: { categoryId: string }) {
  const { t } = useWords();
  const send = useSend();
  const rate = useSelect((state) => selectSettings(state).calcDefaultRate);
  const { monthlyYen } = paceOn(useSelect(selectLedger), useSelect(selectToday), categoryId);
  if (monthlyYen === null) return null;
  const total = formatYen(pointAt(planFor(monthlyYen, 'monthly', rate), DEFAULT_YEARS).totalYen);
  return (
    <Card>
      <ListRow
        testID="category-projection"
        leading={<IconDisc name="trending-up" />}
        title={t('insight.keepUp', { years: DEFAULT_YEARS, total })}
        detail={t('insight.keepUpBasis', { monthly: formatYen(monthlyYen), rate })}
        onPress={() => {
          send(calculatorViewed({ mode: 'pace', categoryId }));
          openTab('/calculator');
        }}
      />
    </Card>
  );
}
