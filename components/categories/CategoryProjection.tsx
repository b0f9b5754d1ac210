import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { openTab } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { DEFAULT_YEARS, createPlan, pointAt } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { paceOn } from '@/lib/domain/pace';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectSettings, selectToday } from '@/lib/store/selectors';
import { calculatorViewed } from '@/lib/store/sessionSlice';

export function CategoryProjection({ categoryId }: { categoryId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rate = useAppSelector((state) => selectSettings(state).calcDefaultRate);
  const { monthlyYen } = paceOn(
    useAppSelector(selectLedger),
    useAppSelector(selectToday),
    categoryId,
  );
  if (monthlyYen === null) return null;
  const total = formatYen(pointAt(createPlan(monthlyYen, 'monthly', rate), DEFAULT_YEARS).totalYen);
  return (
    <Card>
      <ListItem
        testID="category-projection"
        left={<IconAvatar name="trending-up" />}
        title={t('breakdown.keepUp', { years: DEFAULT_YEARS, total })}
        description={t('breakdown.keepUpBasis', { monthly: formatYen(monthlyYen), rate })}
        onPress={() => {
          dispatch(calculatorViewed({ mode: 'pace', categoryId }));
          openTab('/calculator');
        }}
      />
    </Card>
  );
}
