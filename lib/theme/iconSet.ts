import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '@/assets/fonts/icons.json';
import font from '@/assets/fonts/icons.ttf';

export type IconName = keyof typeof glyphMap;

/** The MaterialCommunityIcons that the app uses, cut out by `npm run icons`. Paper draws with it too. */
export default createIconSet(glyphMap, 'app-icons', font);
