import { setBackgroundColorAsync } from 'expo-system-ui';

export type PageLook = { background: string; dark: boolean; language: string; title: string };

export function dressPage({ background }: PageLook) {
  void setBackgroundColorAsync(background);
}
