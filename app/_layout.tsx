import { preventAutoHideAsync } from 'expo-splash-screen';

import IconSet from '@/lib/theme/iconSet';

// The splash stays until stored data has loaded, so that ¥0 is never shown in its place.
void preventAutoHideAsync();
// Loaded beside the data, so that icons are drawn once and not first as blanks.
void IconSet.loadFont();

/** A link straight to any screen still has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export { AppShell as default } from '@/components/shell/AppShell';
