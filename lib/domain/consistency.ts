import {
  LIMITED_LISTS,
  type BackupList,
  type ImportError,
  type LimitedList,
} from './backup/format';
import { visibleCategories } from './categories';
import { LIMITS, type UserData } from './model';
import { foldName } from './text';

type Details = Omit<UserData, 'ledger'>;

function duplicateIn<Item>(
  list: BackupList,
  items: Item[],
  field: keyof Item,
  fold = String as (value: string) => string,
): ImportError | undefined {
  const seen = new Set<string>();
  const index = items.findIndex((item) => seen.size === seen.add(fold(String(item[field]))).size);
  return index < 0
    ? undefined
    : { cause: 'duplicate', path: [list, index, field], value: items[index]?.[field] };
}

/** The first rule that the lists break between them, the records aside. */
export function findInconsistency(details: Details): ImportError | undefined {
  const { categories, goals, badgeAwards, favorites, heldItems } = details;
  if (visibleCategories(categories).length === 0) return { cause: 'noneVisible' };
  if (goals.filter((goal) => goal.isDefault).length > 1) return { cause: 'manyDefaults' };

  const danglingIn = (list: 'favorites' | 'heldItems'): ImportError | undefined => {
    const index = details[list].findIndex(
      ({ categoryId }) => !categories.some(({ id }) => id === categoryId),
    );
    return index < 0
      ? undefined
      : {
          cause: 'dangling',
          path: [list, index, 'categoryId'],
          value: details[list][index]?.categoryId,
        };
  };
  return (
    duplicateIn('categories', categories, 'id') ??
    duplicateIn('categories', categories, 'name', foldName) ??
    duplicateIn('goals', goals, 'id') ??
    duplicateIn('badgeAwards', badgeAwards, 'badgeKey') ??
    duplicateIn('favorites', favorites, 'id') ??
    duplicateIn('heldItems', heldItems, 'id') ??
    danglingIn('favorites') ??
    danglingIn('heldItems')
  );
}

/** The first list that is longer than a backup may hold. */
export const findOverLimit = (lists: Record<string, unknown>): LimitedList | undefined =>
  LIMITED_LISTS.find((name) => Array.isArray(lists[name]) && lists[name].length > LIMITS[name]);
