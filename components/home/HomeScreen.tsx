import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PaceLink } from '@/components/calculator/PaceLink';
import { TopCategories } from '@/components/categories/TopCategories';
import { RepeatChips } from '@/components/chips/RepeatChips';
import { TopGoal } from '@/components/goals/TopGoal';
import { DueItemCard } from '@/components/later/DueItemCard';
import { RecordButton } from '@/components/record/RecordButton';
import { SheetPreload } from '@/components/record/SheetPreload';
import { LatestSkips } from '@/components/skips/LatestSkips';
import { TabPage } from '@/components/ui/TabPage';
import { useAppSelector } from '@/hooks/store';
import { useStagedCount } from '@/hooks/useStagedCount';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectRecordCount } from '@/lib/store/selectors';

import { BackupNudge } from './BackupNudge';
import { FirstSteps } from './FirstSteps';
import { SavingsChart } from './SavingsChart';
import { StreakCard } from './StreakCard';
import { Totals } from './Totals';

// On a screen this short, a floating button would rest on the controls of the first screenful.
const SHORT_SCREEN = 740;

export function HomeScreen() {
  const { t } = useTranslation();
  const hasRecords = useAppSelector((state) => selectRecordCount(state) > 0);
  const isDocked = useWindowDimensions().height < SHORT_SCREEN;
  const button = <RecordButton testID="record-open" docked={isDocked} />;

  return (
    <TabPage
      title={t('common.appName')}
      {...(isDocked ? { footer: button } : { floating: button })}
    >
      <Totals />
      <RepeatChips />
      {!hasRecords && <FirstSteps />}
      <DueItemCard />
      <StreakCard />
      <LowerSections hasRecords={hasRecords} />
    </TabPage>
  );
}

/** Drawn after the first frame and the Record sheet's code, and not while that sheet is opening. */
function LowerSections({ hasRecords }: { hasRecords: boolean }) {
  const pathname = usePathname();
  const isFocused = pathname === '/';
  const hasPainted = useStagedCount(1, isFocused) > 0;
  const [isSheetLoaded, setIsSheetLoaded] = useState(false);
  // A quick tap opens the sheet first, and a preload would then only hold it up.
  if (pathname === '/record' && !isSheetLoaded) setIsSheetLoaded(true);
  const shown = useStagedCount(hasRecords ? 4 : 1, isFocused && isSheetLoaded);
  if (hasPainted && !isSheetLoaded) return <SheetPreload onDone={() => setIsSheetLoaded(true)} />;
  return (
    <>
      {shown > 0 && <TopGoal invites={hasRecords} />}
      {hasRecords && shown > 1 && <PaceLink testID="home-pace" />}
      {hasRecords && shown > 1 && <BackupNudge />}
      {hasRecords && shown > 2 && <SavingsChart />}
      {hasRecords && shown > 3 && <TopCategories />}
      {hasRecords && shown > 3 && <LatestSkips list="latest" />}
    </>
  );
}
