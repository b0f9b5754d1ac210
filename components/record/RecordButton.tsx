import { FloatingButton } from '@/components/ui/FloatingButton';
import { openBlankRecord } from '@/hooks/navigation';
import { useWords } from '@/lib/i18n/useWords';

export function RecordButton({ testID }: { testID: string }) {
  const { t } = useWords();
  return <FloatingButton testID={testID} label={t('record.open')} onPress={openBlankRecord} />;
}
