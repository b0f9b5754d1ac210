import { useDeferredValue } from 'react';

import { TopCategories } from '@/components/categories/TopCategories';
import { TopGoal } from '@/components/goals/TopGoal';
import { RecordButton } from '@/components/record/RecordButton';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { TabPage } from '@/components/ui/TabPage';
import { openBlankRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectRecordCount } from '@/lib/store/selectors';

import { RepeatChips } from './RepeatChips';
import { SavingsChart } from './SavingsChart';
import { StreakCard } from './StreakCard';
import { Totals } from './Totals';

export function HomeScreen() {
  const { t } = useTranslation();
  const hasRecords = useAppSelector((state) => selectRecordCount(state) > 0);
  // Totals and the ways to record are drawn first, and the rest straight after.
  const showsDetail = useDeferredValue(hasRecords, false) && hasRecords;
  return (
    <TabPage title={t('common.appName')} floating={<RecordButton testID="record-open" />}>
      <Totals />
      <RepeatChips />
      {!hasRecords && (
        <EmptyMessage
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
    </TabPage>
  );
}
