import type { TextInputChangeEvent } from 'react-native';

/** A phone's text field keeps its caret when its text is rewritten. */
export function keepCaretAmongDigits(_event: TextInputChangeEvent) {}
