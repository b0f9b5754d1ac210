import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useDateText } from '@/hooks/useDateText';
import { useDeferredLedger } from '@/hooks/useDeferredLedger';
import { useSkipList } from '@/hooks/useSkipList';
import { useTabLinks } from '@/hooks/useTabLinks';
import { dayOf } from '@/lib/domain/days';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LockedBanner } from './LockedBanner';
import { SkipRow } from './SkipRow';

const SHOWN = 5;

type Props = { list: string; categoryId?: string | null; onSelect?: () => void };

/** The last few records, overall or of one category, and the way to the rest. */
export function LatestSkips({ list, categoryId = null, onSelect }: Props) {
  const { t } = useTranslation();
  const dates = useDateText();
  const { openHistory } = useTabLinks();
  const { rows, lockedCount } = useSkipList(useDeferredLedger(), SHOWN, { categoryId });

  return (
    <Section
      title={t('history.latest')}
      links={[
        onSelect &&
          rows.length > 0 && {
            label: t('categories.select'),
            testID: `${list}-select`,
            onPress: onSelect,
          },
        {
          label: t('common.viewAll'),
          testID: `${list}-all`,
          onPress: () => openHistory({ categoryId }),
        },
      ]}
    >
      {rows.length > 0 && (
        <ListCard>
          {rows.map(({ skip }) => (
            <SkipRow
              key={skip.id}
              skip={skip}
              testID={`${list}-row`}
              dayText={dates.heading(dayOf(skip.occurredAt))}
            />
          ))}
        </ListCard>
      )}
      <LockedBanner count={lockedCount} list={list} />
    </Section>
  );
}
