import { setBackgroundColorAsync } from 'expo-system-ui';

export type PageTheme = { background: string; dark: boolean; language: string; title: string };

export function applyPageTheme({ background }: PageTheme) {
  void setBackgroundColorAsync(background);
}
