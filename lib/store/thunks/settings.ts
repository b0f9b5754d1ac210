import type { Settings } from '@/lib/domain/model';
import { settingsSchema } from '@/lib/domain/schema';

import { bookEvents } from '../bookSlice';
import type { Notice } from '../notices';
import { selectSettings } from '../selectors';

import { commit, orToast, type Change } from './commit';

export const changeSettings = (changes: Partial<Settings>, notice?: Notice): Change =>
  orToast(
    commit((state, now) =>
      settingsSchema.safeParse({ ...selectSettings(state), ...changes }).success
        ? { event: bookEvents.settingsChanged({ changes, now }), notice }
        : 'invalid',
    ),
  );
