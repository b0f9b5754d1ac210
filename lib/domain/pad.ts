import { groupDigits, MAX_AMOUNT } from './money';

type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;
export type PadKey = Digit | '00' | 'plus' | 'minus' | 'delete' | 'clear';

type Term = { sign: 1 | -1; yen: number };

export type PadEntry = {
  /** The terms before the one being typed. */
  earlier: Term[];
  current: Term;
  /** The current amount was offered, not typed, so a digit starts a new one. */
  isOffered: boolean;
};

const MOST_TERMS = 20;

export const padEntry = (yen: number, isOffered = false): PadEntry => ({
  earlier: [],
  current: { sign: 1, yen },
  isOffered,
});

export const withOfferedAmount = (entry: PadEntry, yen: number): PadEntry => ({
  ...entry,
  current: { ...entry.current, yen },
  isOffered: true,
});

export const padTotal = ({ earlier, current }: PadEntry): number =>
  [...earlier, current].reduce((sum, { sign, yen }) => sum + sign * yen, 0);

/** `1,200 − 450`, or nothing for a single amount. */
export function padSumText({ earlier, current }: PadEntry): string {
  if (earlier.length === 0) return '';
  const parts = [...earlier, current].flatMap(({ sign, yen }) => [
    sign > 0 ? '+' : '−',
    yen ? groupDigits(yen) : '',
  ]);
  return parts.slice(1).join(' ').trim();
}

export type PadRefusal = 'tooManyDigits' | 'tooManyTerms';

export function applyPadKey(entry: PadEntry, key: PadKey): PadEntry | PadRefusal {
  const { earlier, current } = entry;
  const typed = (term: Term, terms = earlier) => ({
    earlier: terms,
    current: term,
    isOffered: false,
  });

  switch (key) {
    case 'clear':
      return padEntry(0);
    case 'delete': {
      const previous = earlier.at(-1);
      return current.yen === 0 && previous
        ? typed(previous, earlier.slice(0, -1))
        : typed({ ...current, yen: Math.floor(current.yen / 10) });
    }
    case 'plus':
    case 'minus': {
      const next: Term = { sign: key === 'plus' ? 1 : -1, yen: 0 };
      if (current.yen === 0) return earlier.length ? typed(next) : entry;
      return earlier.length + 1 < MOST_TERMS ? typed(next, [...earlier, current]) : 'tooManyTerms';
    }
    default: {
      const yen = Number(`${entry.isOffered ? 0 : current.yen}${key}`);
      return yen > MAX_AMOUNT ? 'tooManyDigits' : typed({ ...current, yen });
    }
  }
}

/** The pad key that a keyboard's character stands for. */
export function padKeyFor(character: string): PadKey | undefined {
  if (character === '+') return 'plus';
  if (character === '-') return 'minus';
  return /^\d$/.test(character) ? (character as Digit) : undefined;
}
