import { ActionButton } from '@/components/ui/ActionButton';
import { Remark } from '@/components/ui/Remark';
import { afterPaint } from '@/hooks/afterPaint';
import { useSubmit } from '@/hooks/useSubmit';
import { useWords } from '@/lib/i18n/useWords';
import type { Change } from '@/lib/store/thunks/commit';

type Props = { label: string; testID: string; look?: 'outlined'; exporting: () => Change };

export function ExportButton({ exporting, ...button }: Props) {
  const { t } = useWords();
  const { busy, problem, submit } = useSubmit();
  return (
    <>
      <ActionButton
        {...button}
        icon="tray-arrow-up"
        busy={busy}
        onPress={() => submit(afterPaint(exporting()))}
      />
      <Remark testID="export-error">{problem && t(`problem.${problem}`)}</Remark>
    </>
  );
}
