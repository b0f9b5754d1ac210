import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { afterPaint } from '@/hooks/afterPaint';
import { useSubmit } from '@/hooks/useSubmit';
import type { WriteThunk } from '@/lib/store/thunks/commit';

type Props = { label: string; testID: string; mode?: 'outlined'; exporting: () => WriteThunk };

export function ExportButton({ exporting, ...button }: Props) {
  const { busy, message, submit } = useSubmit();
  return (
    <>
      <Button
        {...button}
        icon="tray-arrow-up"
        loading={busy}
        onPress={() => submit(afterPaint(exporting()))}
      />
      <HelperText testID="export-error">{message}</HelperText>
    </>
  );
}
