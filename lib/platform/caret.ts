import type { TextInputChangeEvent, TextInputProps } from 'react-native';

/** A phone's text field keeps its caret when its text is rewritten. */
export function keepCaretAmongDigits(_event: TextInputChangeEvent) {}

/** The props that make a field select its text as it gains focus. */
export const selectingOnFocus = (
  onFocus: TextInputProps['onFocus'],
): Pick<TextInputProps, 'onFocus' | 'selectTextOnFocus'> => ({
  selectTextOnFocus: true,
  onFocus,
});
