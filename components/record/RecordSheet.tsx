import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { goBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RecordParams } from '@/hooks/useRecordDraft';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { RecordForm } from './RecordForm';

/** The draft lives in the form, so that a key press does not redraw the sheet around it. */
export function RecordSheet({ params }: { params: RecordParams }) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const guard = useDiscardGuard(isDirty);

  // A link that arrives while the sheet is open starts it afresh, unless that would lose changes.
  const link = JSON.stringify(params);
  const [links, setLinks] = useState({ latest: link, followed: link });
  if (link !== links.latest) setLinks({ latest: link, followed: isDirty ? links.followed : link });

  return (
    <>
      <BottomSheet
        label={t(params.id ? 'record.editTitle' : 'record.title')}
        guarded={isDirty}
        onClose={goBack}
      >
        <RecordForm
          key={links.followed}
          params={params}
          onDirtyChange={setIsDirty}
          onDone={guard.leave}
        />
      </BottomSheet>
      <DiscardDialog guard={guard} />
    </>
  );
}
