import type { TFunction } from 'i18next';

import type { ImportError } from '@/lib/domain/backup/format';
import { LIMITS } from '@/lib/domain/model';

import { backupFields, backupItem, backupRules } from './strings/importErrors';

const LONGEST_QUOTE = 40;

function quote(value: unknown): string {
  const characters = Array.from(JSON.stringify(value ?? null).slice(0, 4 * LONGEST_QUOTE));
  return (
    characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '')
  );
}

const isKeyOf = <Group extends object>(group: Group, key: unknown): key is keyof Group & string =>
  typeof key === 'string' && Object.hasOwn(group, key);

/** Which item, which part of it, which value, and what was expected, all in the user's words. */
function causeText(t: TFunction, error: ImportError): string {
  if (error.cause === 'tooMany')
    return t('importError.tooMany', {
      limit: LIMITS[error.list],
      items: t(`backupFields.${error.list}`),
    });
  if (!('path' in error)) return t(`importError.${error.cause}`);

  const [list, index] = error.path;
  const key = error.path.at(-1);
  const item =
    typeof index === 'number' &&
    isKeyOf(backupItem.en, list) &&
    t(`backupItem.${list}`, { number: index + 1 });
  const field =
    typeof key === 'string' && t(`backupFields.${isKeyOf(backupFields.en, key) ? key : 'other'}`);
  const place = item && field ? t('importError.place', { item, field }) : item || field;
  const rule =
    error.cause === 'badValue' && isKeyOf(backupRules.en, key) ? t(`backupRules.${key}`) : '';
  const text = t(`importError.${error.cause}`, { place, value: quote(error.value), rule }).trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A heading and a line with the cause. A newer backup is a valid one, and is not called otherwise. */
export const importErrorText = (t: TFunction, error: ImportError): string =>
  `${t(error.cause === 'newer' ? 'backup.needsUpdate' : 'backup.invalid')}\n${causeText(t, error)}`;
