import { router } from 'expo-router';

import { Section } from '@/components/ui/Section';
import { useDeferredLedger } from '@/hooks/useDeferredLedger';
import { rankCategories } from '@/lib/domain/breakdown';
import { ALL_DAYS } from '@/lib/domain/days';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CategoryRanking } from './CategoryRanking';

/** One category alone would only repeat the total. */
export function TopCategories() {
  const { t } = useTranslation();
  const { shares } = rankCategories(useDeferredLedger(), ALL_DAYS);
  if (shares.length < 2) return null;
  return (
    <Section
      title={t('breakdown.top')}
      links={[
        {
          label: t('breakdown.title'),
          testID: 'insight-open',
          onPress: () => router.navigate('/categories'),
        },
      ]}
    >
      <CategoryRanking list="top" shares={shares.slice(0, 3)} />
    </Section>
  );
}
