import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { successHaptic } from '@/lib/platform/haptics';
import { isScreenReaderOn, useAnnouncement } from '@/lib/platform/screenReader';
import { isBulk, type Toast } from '@/lib/store/notices';
import { toastDismissed } from '@/lib/store/toastsSlice';

import { useToastText } from './useToastText';

const LIFETIME_MS = 5000;

/**
 * What happens once for a toast, however often it is drawn: it is felt, spoken, and in time dismissed.
 * Its seconds run only while it is in view. A change to many records has no limit, and nor does
 * anything with a screen reader on.
 */
export function ToastLifetime({ toast, isRunning }: { toast: Toast; isRunning: boolean }) {
  const dispatch = useAppDispatch();
  const { id, notice } = toast;
  const { title, detail, badgeLine, reached } = useToastText(toast);
  const [spoken] = useState([reached, title, detail, badgeLine].filter(Boolean).join('. '));
  const msLeft = useRef(LIFETIME_MS);

  useAnnouncement(spoken);
  useEffect(() => {
    if (notice.kind === 'recorded') successHaptic();
  }, [notice]);

  useEffect(() => {
    if (!isRunning || isBulk(notice)) return;
    const start = performance.now();
    const timer = setTimeout(
      async () => (await isScreenReaderOn()) || dispatch(toastDismissed(id)),
      msLeft.current,
    );
    return () => {
      clearTimeout(timer);
      msLeft.current -= performance.now() - start;
    };
  }, [dispatch, id, notice, isRunning]);

  return null;
}
