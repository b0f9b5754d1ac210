import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { WriteThunk } from '@/lib/store/thunks/commit';
import { eraseAllData } from '@/lib/store/thunks/replaceData';

import { ExportButton } from './ExportButton';

type Props = { label: string; body: string; exportLabel: string; exporting: () => WriteThunk };

function EraseDialog({
  body,
  exportLabel,
  exporting,
  onClose,
}: Omit<Props, 'label'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const { busy, message, submit } = useSubmit();
  return (
    <ConfirmDialog
      title={t('backup.eraseTitle')}
      body={body}
      onCancel={onClose}
      outcome={<HelperText>{message}</HelperText>}
      confirm={{
        label: t('common.delete'),
        testID: 'erase-confirm',
        danger: true,
        loading: busy,
        onPress: () => submit(eraseAllData(), onClose),
      }}
    >
      <ExportButton
        testID="erase-export"
        mode="outlined"
        label={exportLabel}
        exporting={exporting}
      />
    </ConfirmDialog>
  );
}

export function EraseButton({ label, ...dialog }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        testID="erase-open"
        mode="outlined"
        danger
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <EraseDialog {...dialog} onClose={() => setIsAsking(false)} />}
    </>
  );
}
