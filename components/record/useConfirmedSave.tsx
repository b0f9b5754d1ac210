import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppStore } from '@/hooks/store';
import type { Day } from '@/lib/domain/days';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { saveWarnings, type SaveWarning } from '@/lib/domain/saveWarnings';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectHistoryStart } from '@/lib/store/selectors';

type Request = { amountYen: number; day?: Day | null; previous?: Skip; isFavorite?: boolean };

/** Saves at once, or after one question where the rules call for it. The caller draws `dialog`. */
export function useConfirmedSave() {
  const store = useAppStore();
  const [pending, setPending] = useState<Pending | null>(null);

  function confirmThen({ amountYen, day = null, ...context }: Request, save: () => unknown) {
    const historyStart = selectHistoryStart(store.getState());
    const warnings = saveWarnings(amountYen, day, { ...context, historyStart });
    if (warnings.length) setPending({ amountYen, warnings, save });
    else save();
  }

  return {
    confirmThen,
    dialog: pending && <WarningDialog {...pending} onClose={() => setPending(null)} />,
  };
}

type Pending = { amountYen: number; warnings: SaveWarning[]; save: () => unknown };

function WarningDialog({ amountYen, warnings, save, onClose }: Pending & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('record.confirmTitle', { amount: formatYen(amountYen) })}
      body={warnings.map((warning) => t(`record.${warning}`)).join('\n\n')}
      onCancel={onClose}
      confirm={{
        label: t('common.save'),
        testID: 'record-confirm',
        onPress: () => {
          onClose();
          save();
        },
      }}
    />
  );
}
