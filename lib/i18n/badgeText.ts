import type { TFunction } from 'i18next';

import { badgeRule } from '@/lib/domain/badges';
import type { BadgeKey } from '@/lib/domain/model';

import { spokenYen } from './yenText';

export function badgeText(t: TFunction, key: BadgeKey) {
  const { kind, threshold: count } = badgeRule(key);
  if (key === 'count-1') return { title: t('badges.firstTitle'), rule: t('badges.firstRule') };
  const values = { count, amount: spokenYen(count, t('common.language')) };
  return { title: t(`badges.${kind}Title`, values), rule: t(`badges.${kind}Rule`, values) };
}
