import { ActionButton } from '@/components/ui/ActionButton';
import { Remark } from '@/components/ui/Remark';
import { afterPaint } from '@/hooks/afterPaint';
import { useSubmit } from '@/hooks/useSubmit';
import type { Change } from '@/lib/store/thunks/commit';

type Props = { label: string; testID: string; look?: 'outlined'; exporting: () => Change };

export function ExportButton({ exporting, ...button }: Props) {
  const { busy, message, submit } = useSubmit();
  return (
    <>
      <ActionButton
        {...button}
        icon="tray-arrow-up"
        busy={busy}
        onPress={() => submit(afterPaint(exporting()))}
      />
      <Remark testID="export-error">{message}</Remark>
    </>
  );
}
