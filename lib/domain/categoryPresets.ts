import type { Category } from './model';
import { foldName } from './text';

/** Things that people often skip, each with the icon that shows with Pro. */
export const CATEGORY_PRESETS = [
  { id: 'taxi', iconKey: 'taxi' },
  { id: 'vending', iconKey: 'bottle-soda' },
  { id: 'drinks', iconKey: 'glass-mug-variant' },
  { id: 'delivery', iconKey: 'food-takeout-box' },
  { id: 'clothes', iconKey: 'tshirt-crew' },
  { id: 'games', iconKey: 'gamepad-variant' },
  { id: 'tobacco', iconKey: 'smoking' },
  { id: 'online', iconKey: 'package-variant-closed' },
  { id: 'cosmetics', iconKey: 'lipstick' },
  { id: 'books', iconKey: 'book-open-page-variant' },
  { id: 'gadgets', iconKey: 'headphones' },
  { id: 'fees', iconKey: 'bank' },
] as const;

export type CategoryPreset = (typeof CATEGORY_PRESETS)[number];

/** Those that the user has under none of their names. */
export function missingPresets(
  categories: Category[],
  namesOf: (id: CategoryPreset['id']) => string[],
): CategoryPreset[] {
  const taken = new Set(categories.map(({ name }) => foldName(name)));
  return CATEGORY_PRESETS.filter(
    ({ id }) => !namesOf(id).some((name) => taken.has(foldName(name))),
  );
}
