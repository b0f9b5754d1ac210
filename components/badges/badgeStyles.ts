import type { ColorKey } from '@/lib/domain/appearance';
import type { BadgeKind } from '@/lib/domain/badges';
import type { IconName } from '@/lib/theme/iconSet';

export const BADGE_STYLES: Record<BadgeKind, { icon: IconName; colorKey: ColorKey }> = {
  count: { icon: 'sprout', colorKey: 'green' },
  streak: { icon: 'fire', colorKey: 'orange' },
  total: { icon: 'piggy-bank', colorKey: 'blue' },
  goals: { icon: 'trophy', colorKey: 'amber' },
};
