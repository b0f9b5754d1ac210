export const COLOR_KEYS = [
  'slate',
  'red',
  'orange',
  'amber',
  'green',
  'teal',
  'blue',
  'violet',
  'pink',
] as const;
export type ColorKey = (typeof COLOR_KEYS)[number];

export const TONES = ['pale', 'soft', 'standard', 'vivid', 'deep'] as const;
export type Tone = (typeof TONES)[number];

export const DEFAULT_THEME = { themeColor: 'slate', themeTone: 'standard' } as const;

/** Keys are MaterialCommunityIcons names. */
export const ICON_GROUPS = {
  drinks: [
    'coffee',
    'tea',
    'cup',
    'bottle-soda',
    'glass-mug-variant',
    'glass-wine',
    'glass-cocktail',
  ],
  food: [
    'silverware-fork-knife',
    'noodles',
    'rice',
    'hamburger',
    'pizza',
    'food-takeout-box',
    'bread-slice',
    'cookie',
    'cupcake',
    'ice-cream',
    'candy',
    'food-apple',
  ],
  shopping: [
    'store',
    'shopping',
    'cart',
    'basket',
    'tshirt-crew',
    'shoe-sneaker',
    'bag-personal',
    'watch',
    'glasses',
    'diamond-stone',
    'gift',
    'package-variant-closed',
    'sofa',
    'flower',
  ],
  leisure: [
    'autorenew',
    'television-play',
    'music',
    'gamepad-variant',
    'movie-open',
    'book-open-page-variant',
    'microphone-variant',
    'ticket',
    'slot-machine',
    'cellphone',
    'laptop',
    'headphones',
    'camera',
  ],
  travel: ['taxi', 'train', 'bus', 'car', 'gas-station', 'parking', 'airplane', 'bed'],
  living: [
    'lipstick',
    'content-cut',
    'spa',
    'dumbbell',
    'pill',
    'smoking',
    'paw',
    'baby-carriage',
    'lightning-bolt',
    'bank',
    'tag',
  ],
} as const;

export type IconGroup = keyof typeof ICON_GROUPS;
export type IconKey = (typeof ICON_GROUPS)[IconGroup][number];

export const ICON_KEYS: IconKey[] = Object.values(ICON_GROUPS).flat();
export const GENERIC_ICON: IconKey = 'tag';
