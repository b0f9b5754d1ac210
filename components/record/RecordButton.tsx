import { FloatingButton } from '@/components/ui/FloatingButton';
import { openBlankRecord } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RecordButton({ testID }: { testID: string }) {
  const { t } = useTranslation();
  return <FloatingButton testID={testID} label={t('record.open')} onPress={openBlankRecord} />;
}
