import type { PageLook } from './page';

export function dressPage({ background, dark, language, title }: PageLook) {
  document.body.style.backgroundColor = background;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.documentElement.lang = language;
  // Wraps Japanese between phrases, where the browser can.
  document.body.style.wordBreak = language === 'ja' ? 'auto-phrase' : '';
  document.title = title;
}
