import { useState } from 'react';

import { DiscardQuestion } from '@/components/ui/DiscardQuestion';
import { Sheet } from '@/components/ui/Sheet';
import { goBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RecordParams } from '@/hooks/useRecordDraft';
import { useWords } from '@/lib/i18n/useWords';

import { RecordForm } from './RecordForm';

/** The draft lives in the form, so that a key press does not redraw the sheet around it. */
export function RecordSheet({ params }: { params: RecordParams }) {
  const { t } = useWords();
  const [hasTypedText, setHasTypedText] = useState(false);
  const guard = useDiscardGuard(hasTypedText);
  return (
    <>
      <Sheet
        label={t(params.id ? 'record.editTitle' : 'record.title')}
        guarded={hasTypedText}
        onClose={goBack}
      >
        <RecordForm params={params} onTypedText={setHasTypedText} onDone={guard.leave} />
      </Sheet>
      <DiscardQuestion guard={guard} />
    </>
  );
}
