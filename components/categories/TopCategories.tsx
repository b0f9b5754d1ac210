import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { useDeferredLedger } from '@/hooks/useDeferredLedger';
import { rankCategories } from '@/lib/domain/breakdown';
import { ALL_DAYS } from '@/lib/domain/days';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CategoryRanking } from './CategoryRanking';

const openBreakdown = () => router.navigate('/categories');

/** One category alone would only repeat the total, so it gets just the way to its page. */
export function TopCategories() {
  const { t } = useTranslation();
  const { shares } = rankCategories(useDeferredLedger(), ALL_DAYS);
  if (shares.length === 0) return null;
  if (shares.length === 1)
    return (
      <Card>
        <ListItem
          testID="insight-open"
          left={<IconAvatar name="chart-donut" />}
          title={t('breakdown.title')}
          onPress={openBreakdown}
        />
      </Card>
    );
  return (
    <Section
      title={t('breakdown.top')}
      links={[
        {
          label: t('breakdown.title'),
          testID: 'insight-open',
          onPress: openBreakdown,
        },
      ]}
    >
      <CategoryRanking list="top" shares={shares.slice(0, 3)} />
    </Section>
  );
}
