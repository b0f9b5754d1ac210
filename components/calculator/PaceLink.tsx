import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useAppSelector } from '@/hooks/store';
import { useDeferredLedger } from '@/hooks/useDeferredLedger';
import { useTabLinks } from '@/hooks/useTabLinks';
import { DEFAULT_YEARS } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { monthlyYenOf, paceOn, projectPace } from '@/lib/domain/pace';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { roughYen } from '@/lib/i18n/yenText';
import { selectSettings, selectToday } from '@/lib/store/selectors';

type Props = { testID: string; categoryId?: string };

/** What the pace of all records, or of one category, grows to. It opens the calculator on the same sum. */
export function PaceLink({ testID, categoryId }: Props) {
  const { t, language } = useTranslation();
  const { openCalculator } = useTabLinks();
  const ratePercent = useAppSelector((state) => selectSettings(state).calcDefaultRate);
  const { rate } = paceOn(useDeferredLedger(), useAppSelector(selectToday), { categoryId });
  if (!rate) return null;

  return (
    <Card>
      <ListItem
        testID={testID}
        left={<IconAvatar name="trending-up" />}
        title={t('calculator.keepUp', {
          years: DEFAULT_YEARS,
          total: roughYen(projectPace(rate, ratePercent), language),
        })}
        description={t('calculator.keepUpBasis', {
          monthly: formatYen(monthlyYenOf(rate)),
          rate: ratePercent,
        })}
        onPress={() => openCalculator({ mode: 'pace', categoryId })}
      />
    </Card>
  );
}
