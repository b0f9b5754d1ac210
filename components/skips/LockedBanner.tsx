import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { openPaywall } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function LockedBanner({ count, list }: { count: number; list: string }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Card>
      <ListItem
        testID={`${list}-locked`}
        left={<IconAvatar name="lock-outline" />}
        title={t('history.locked')}
        description={t('history.heldBack', { count })}
        onPress={openPaywall}
      />
    </Card>
  );
}
