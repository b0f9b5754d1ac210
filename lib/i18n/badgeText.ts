import type { TFunction } from 'i18next';

import { badgeRule } from '@/lib/domain/badges';
import type { BadgeKey } from '@/lib/domain/model';

export function badgeText(t: TFunction, key: BadgeKey) {
  const { kind, threshold: count } = badgeRule(key);
  if (key === 'count-1') return { title: t('badges.firstTitle'), rule: t('badges.firstRule') };
  return { title: t(`badges.${kind}Title`, { count }), rule: t(`badges.${kind}Rule`, { count }) };
}
