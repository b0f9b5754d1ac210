import { settle } from '@/lib/domain/book';

import { bookEvents } from '../bookSlice';
import { selectBook } from '../selectors';

import { commit, type Change } from './commit';

/** A record dated ahead joins the streak when its day comes, and may earn a badge then. */
export const greetDay = (): Change =>
  commit((state, now) => {
    const book = selectBook(state);
    return settle(book, now) === book ? null : { event: bookEvents.bookReplaced({ book, now }) };
  });
