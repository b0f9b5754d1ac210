import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { openBlankRecord } from '@/hooks/navigation';

export function RecordButton({ testID }: { testID: string }) {
  const { t } = useTranslation();
  return <FloatingButton testID={testID} label={t('record.open')} onPress={openBlankRecord} />;
}
