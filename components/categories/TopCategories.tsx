import { router } from 'expo-router';

import { Section } from '@/components/ui/Section';
import { openCategory } from '@/hooks/navigation';
import { useDeferredLedger } from '@/hooks/useSkipList';
import { rankCategories } from '@/lib/domain/breakdown';
import { ALL_DAYS } from '@/lib/domain/days';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CategoryRanking } from './CategoryRanking';

export function TopCategories() {
  const { t } = useTranslation();
  const { shares } = rankCategories(useDeferredLedger(), ALL_DAYS);
  return (
    <Section
      title={t('breakdown.top')}
      link={{
        label: t('breakdown.title'),
        testID: 'insight-open',
        onPress: () => router.navigate('/categories'),
      }}
    >
      <CategoryRanking list="top" shares={shares.slice(0, 3)} onOpen={openCategory} />
    </Section>
  );
}
