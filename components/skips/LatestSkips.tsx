import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { useSkipList } from '@/hooks/useSkipList';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LockedBanner } from './LockedBanner';
import { SkipItem } from './SkipItem';

const SHOWN = 5;

/** The last few records, overall or of one category, and the way to the rest. */
export function LatestSkips({
  list,
  categoryId = null,
}: {
  list: string;
  categoryId?: string | null;
}) {
  const { t } = useTranslation();
  const openHistory = useOpenHistory();
  const { rows, lockedCount } = useSkipList(SHOWN, { categoryId });
  return (
    <Section
      title={t('history.latest')}
      link={{
        label: t('common.viewAll'),
        testID: `${list}-all`,
        onPress: () => openHistory({ categoryId }),
      }}
    >
      <View>
        {rows.map((row) => (
          <SkipItem key={row.skip.id} {...row} list={list} />
        ))}
        <LockedBanner count={lockedCount} list={list} />
      </View>
    </Section>
  );
}
