import type { TFunction } from 'i18next';

import type { BackupList, Refusal } from '@/lib/domain/backup/format';
import { LIMITS } from '@/lib/domain/model';

import { backupRules } from './strings/backup';

const LONGEST_QUOTE = 40;

function quote(value: unknown): string {
  const characters = Array.from(JSON.stringify(value ?? null).slice(0, 4 * LONGEST_QUOTE));
  return (
    characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '')
  );
}

const hasRule = (field: string): field is keyof typeof backupRules.en =>
  Object.hasOwn(backupRules.en, field);

/** The line that names the cause: which item, which field, which value, and what was expected. */
export function refusalWords(t: TFunction, refusal: Refusal): string {
  if (refusal.cause === 'tooMany')
    return t('refusal.tooMany', {
      limit: LIMITS[refusal.list],
      items: t(`backupItems.${refusal.list}`),
    });
  if (!('path' in refusal)) return t(`refusal.${refusal.cause}`);

  const [list, index, field] = refusal.path;
  const item =
    typeof index === 'number' && t(`backupItem.${list as BackupList}`, { number: index + 1 });
  const place = item
    ? [item, field].filter(Boolean).join(t('common.listSeparator'))
    : refusal.path.join('.');
  const last = String(refusal.path.at(-1));
  const rule = refusal.cause === 'badValue' && hasRule(last) ? t(`backupRules.${last}`) : '';
  return t(`refusal.${refusal.cause}`, { place, value: quote(refusal.value), rule }).trim();
}
