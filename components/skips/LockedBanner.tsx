import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openPaywall } from '@/hooks/navigation';
import { useWords } from '@/lib/i18n/useWords';

export function LockedBanner({ count, list }: { count: number; list: string }) {
  const { t } = useWords();
  if (count === 0) return null;
  return (
    <Card>
      <ListRow
        testID={`${list}-locked`}
        leading={<IconDisc name="lock-outline" />}
        title={t('history.locked')}
        detail={t('history.heldBack', { count })}
        onPress={openPaywall}
      />
    </Card>
  );
}
