import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { afterPaint } from '@/hooks/afterPaint';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { WriteThunk } from '@/lib/store/thunks/commit';

type Props = { label: string; testID: string; mode?: 'outlined'; exporting: () => WriteThunk };

export function ExportButton({ exporting, ...button }: Props) {
  const { t } = useTranslation();
  const { busy, message, submit } = useSubmit();
  const [hasRun, setHasRun] = useState(false);

  async function run() {
    await submit(afterPaint(exporting()));
    setHasRun(true);
  }

  return (
    <>
      <Button {...button} icon="tray-arrow-up" loading={busy} onPress={run} />
      <HelperText testID="export-error">{message}</HelperText>
      <HelperText testID="export-done" type="info">
        {hasRun && !message && t('backup.checkSaved')}
      </HelperText>
    </>
  );
}
