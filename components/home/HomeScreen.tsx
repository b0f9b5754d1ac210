import { useDeferredValue } from 'react';

import { TopCategories } from '@/components/categories/TopCategories';
import { TopGoal } from '@/components/goals/TopGoal';
import { RecordButton } from '@/components/record/RecordButton';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { Invitation } from '@/components/ui/Invitation';
import { Page } from '@/components/ui/Page';
import { openBlankRecord } from '@/hooks/navigation';
import { useSelect } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
import { selectRecordCount } from '@/lib/store/selectors';

import { RepeatChips } from './RepeatChips';
import { SavingsChart } from './SavingsChart';
import { StreakCard } from './StreakCard';
import { Totals } from './Totals';

export function HomeScreen() {
  const { t } = useWords();
  const hasRecords = useSelect((state) => selectRecordCount(state) > 0);
  // Totals and the ways to record are drawn first, and the rest straight after.
  const showsDetail = useDeferredValue(hasRecords, false) && hasRecords;
  return (
    <Page title={t('common.appName')} floating={<RecordButton testID="record-open" />}>
      <Totals />
      <RepeatChips />
      {!hasRecords && (
        <Invitation
          icon="sprout-outline"
          body={t('home.emptyBody')}
          action={t('home.emptyAction')}
          testID="home-first"
          onPress={openBlankRecord}
        />
      )}
      <StreakCard />
      <TopGoal />
      {showsDetail && (
        <>
          <SavingsChart />
          <TopCategories />
          <LatestSkips list="latest" />
        </>
      )}
    </Page>
  );
}
