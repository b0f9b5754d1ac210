import type { PageTheme } from './pageTheme';

export function applyPageTheme({ background, dark, language, title }: PageTheme) {
  document.body.style.backgroundColor = background;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.documentElement.lang = language;
  // Wraps Japanese between phrases, where the browser can.
  document.body.style.wordBreak = language === 'ja' ? 'auto-phrase' : '';
  document.title = title;
}
