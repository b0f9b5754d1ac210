import type { Settings } from '@/lib/domain/model';
import { settingsSchema } from '@/lib/domain/schema';

import type { Notice } from '../notices';
import { selectSettings } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, withErrorToast, type WriteThunk } from './commit';

export const changeSettings = (changes: Partial<Settings>, notice?: Notice): WriteThunk =>
  withErrorToast(
    commit((state, now) =>
      settingsSchema.safeParse({ ...selectSettings(state), ...changes }).success
        ? { event: userDataActions.settingsChanged({ changes, now }), notice }
        : 'invalid',
    ),
  );
