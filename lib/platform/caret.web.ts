import type { TextInputChangeEvent, TextInputProps } from 'react-native';

/** A browser throws the caret to the end when commas are put in, so it is set back before the same digits. */
export function keepCaretAmongDigits(event: TextInputChangeEvent) {
  const input = event.target as unknown as HTMLInputElement;
  const typed = input.value;
  const digitsAfter = typed.slice(input.selectionEnd ?? typed.length).replace(/,/g, '').length;

  // By then React has written the new text.
  queueMicrotask(() => {
    if (input.value === typed) return;
    const caret = input.value.search(new RegExp(`(,?\\d){${digitsAfter}}$`));
    input.setSelectionRange(caret, caret);
  });
}

/** React Native Web selects on a timer alone, which on a busy page catches the first key typed. */
export const selectingOnFocus = (
  onFocus: TextInputProps['onFocus'],
): Pick<TextInputProps, 'onFocus' | 'selectTextOnFocus'> => ({
  onFocus(event) {
    const input = event.target as unknown as HTMLInputElement;
    input.select();
    // Safari places the caret after this event, so it needs telling again.
    const again = setTimeout(() => document.activeElement === input && input.select());
    input.addEventListener('keydown', () => clearTimeout(again), { once: true });
    input.addEventListener('input', () => clearTimeout(again), { once: true });
    onFocus?.(event);
  },
});
