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
  const [hasTypedText, setHasTypedText] = useState(false);
  const guard = useDiscardGuard(hasTypedText);

  // A link that arrives while the sheet is open starts it afresh, unless that would lose typed text.
  const link = JSON.stringify(params);
  const [links, setLinks] = useState({ latest: link, followed: link });
  if (link !== links.latest)
    setLinks({ latest: link, followed: hasTypedText ? links.followed : link });

  return (
    <>
      <BottomSheet
        label={t(params.id ? 'record.editTitle' : 'record.title')}
        guarded={hasTypedText}
        onClose={goBack}
      >
        <RecordForm
          key={links.followed}
          params={params}
          onTypedText={setHasTypedText}
          onDone={guard.leave}
        />
      </BottomSheet>
      <DiscardDialog guard={guard} />
    </>
  );
}
