import { FloatingButton } from '@/components/ui/FloatingButton';
import { openBlankRecord } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RecordButton({ testID, docked }: { testID: string; docked?: boolean }) {
  const { t } = useTranslation();
  return (
    <FloatingButton
      testID={testID}
      docked={docked}
      label={t('record.open')}
      onPress={openBlankRecord}
    />
  );
}
