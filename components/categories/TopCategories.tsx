import { router } from 'expo-router';

import { Section } from '@/components/ui/Section';
import { openCategory } from '@/hooks/navigation';
import { useUnhurriedLedger } from '@/hooks/useSkipList';
import { ALL_DAYS } from '@/lib/domain/days';
import { rankCategories } from '@/lib/domain/insight';
import { useWords } from '@/lib/i18n/useWords';

import { ShareRows } from './ShareRows';

export function TopCategories() {
  const { t } = useWords();
  const { shares } = rankCategories(useUnhurriedLedger(), ALL_DAYS);
  return (
    <Section
      title={t('insight.top')}
      link={{
        label: t('insight.breakdown'),
        testID: 'insight-open',
        onPress: () => router.navigate('/categories'),
      }}
    >
      <ShareRows list="top" shares={shares.slice(0, 3)} onOpen={openCategory} />
    </Section>
  );
}
