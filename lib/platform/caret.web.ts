import type { TextInputChangeEvent } from 'react-native';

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
