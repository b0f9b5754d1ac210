import { updateGoalsAndBadges } from '@/lib/domain/userData';

import { selectUserData } from '../selectors';
import { userDataActions } from '../userDataSlice';

import { commit, type WriteThunk } from './commit';

/** A record dated ahead joins the streak when its day comes, and may earn a badge then. */
export const onDayChanged = (): WriteThunk =>
  commit((state, now) => {
    const userData = selectUserData(state);
    return updateGoalsAndBadges(userData, now) === userData
      ? null
      : { event: userDataActions.userDataReplaced({ userData, now }) };
  });
