import type { ColorKey, IconKey, Tone } from './appearance';
import type { Day, Instant, WallTime, WeekStart } from './days';

export type Skip = {
  id: string;
  amountYen: number;
  categoryId: string;
  goalId: string | null;
  note: string | null;
  occurredAt: WallTime;
  createdAt: Instant;
  updatedAt: Instant;
};

/** Every skip by month, oldest first. A month's array is replaced, never changed, and never empty. */
export type Ledger = Readonly<Record<string, readonly Skip[]>>;

export type Category = {
  id: string;
  name: string;
  iconKey: IconKey;
  colorKey: ColorKey;
  sortOrder: number;
  isBuiltIn: boolean;
  hidden: boolean;
  /** Set on a built-in that the user gave its own English name, which is then not translated. */
  isRenamed?: boolean;
};

export const GOAL_STATUSES = ['active', 'achieved', 'archived'] as const;

export type Goal = {
  id: string;
  name: string;
  emoji: string;
  targetYen: number;
  deadline: Day | null;
  isDefault: boolean;
  status: (typeof GOAL_STATUSES)[number];
  achievedAt: Instant | null;
  createdAt: Instant;
};

export const BADGE_KEYS = [
  'count-1',
  'count-50',
  'count-500',
  'streak-3',
  'streak-7',
  'streak-30',
  'streak-100',
  'total-10000',
  'total-50000',
  'total-100000',
  'total-1000000',
  'goals-1',
] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];
export type BadgeAward = { badgeKey: BadgeKey; earnedAt: Instant };

export type Habit = Pick<Skip, 'amountYen' | 'categoryId'>;
export type Repeat = Habit & Pick<Skip, 'note'>;
export type Favorite = Repeat & { id: string };

/** A purchase that is neither made nor skipped yet. It counts in no total. */
export type HeldItem = Habit & { id: string; name: string | null; dueOn: Day };

export type Settings = {
  themeColor: ColorKey;
  themeTone: Tone;
  calcDefaultRate: number;
  diagnosticsEnabled: boolean;
  lastCategoryId: string;
  weekStart: WeekStart;
  openOnPad: boolean;
};

/** All that the user has made: what a backup holds. Categories are kept in display order. */
export type UserData = {
  ledger: Ledger;
  categories: Category[];
  goals: Goal[];
  badgeAwards: BadgeAward[];
  favorites: Favorite[];
  /** Learned chips that the user never wants to see again. */
  dismissedHabits: Habit[];
  heldItems: HeldItem[];
  settings: Settings;
};

export const PRO_SOURCES = ['purchase', 'family', 'restore'] as const;

export type Entitlement = {
  isPro: boolean;
  source: (typeof PRO_SOURCES)[number];
  verifiedAt: Instant;
  productId: string;
};

/** What belongs to this install and never travels in a backup. */
export type DeviceState = {
  entitlement: Entitlement | null;
  lastExportAt: WallTime | null;
  /** Records made up to this moment are in a backup, exported or imported. */
  backedUpAt: Instant | null;
  nudgeDismissedOn: Day | null;
  /** The learned chips' places on Home, by habit key. */
  chipOrder: string[];
};

export const LIMITS = {
  records: 250_000,
  categories: 100,
  goals: 200,
  favorites: 8,
  dismissedHabits: 500,
  heldItems: 50,
  backupBytes: 100_000_000,
} as const;
