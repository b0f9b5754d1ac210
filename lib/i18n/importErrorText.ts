import type { TFunction } from 'i18next';

import type { BackupList, ImportError } from '@/lib/domain/backup/format';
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
export function importErrorText(t: TFunction, importError: ImportError): string {
  if (importError.cause === 'tooMany')
    return t('importError.tooMany', {
      limit: LIMITS[importError.list],
      items: t(`backupItems.${importError.list}`),
    });
  if (!('path' in importError)) return t(`importError.${importError.cause}`);

  const [list, index, field] = importError.path;
  const item =
    typeof index === 'number' && t(`backupItem.${list as BackupList}`, { number: index + 1 });
  const place = item
    ? [item, field].filter(Boolean).join(t('common.listSeparator'))
    : importError.path.join('.');
  const last = String(importError.path.at(-1));
  const rule = importError.cause === 'badValue' && hasRule(last) ? t(`backupRules.${last}`) : '';
  return t(`importError.${importError.cause}`, {
    place,
    value: quote(importError.value),
    rule,
  }).trim();
}
