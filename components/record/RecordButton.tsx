import { FloatingButton } from '@/components/ui/FloatingButton';
import { openRecord } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

type Props = { testID: string; docked?: boolean; categoryId?: string };

export function RecordButton({ testID, docked, categoryId }: Props) {
  const { t } = useTranslation();
  return (
    <FloatingButton
      testID={testID}
      docked={docked}
      label={t('record.open')}
      onPress={() => openRecord({ category: categoryId })}
    />
  );
}
