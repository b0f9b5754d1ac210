import { preventAutoHideAsync } from 'expo-splash-screen';

// The splash stays until stored data has loaded, so that ¥0 is never shown in its place.
void preventAutoHideAsync();

/** A link straight to any screen still has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export { AppShell as default } from '@/components/shell/AppShell';
