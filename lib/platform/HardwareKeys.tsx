import { StyleSheet, TextInput } from 'react-native';

import { padKeyFor, type PadKey } from '@/lib/domain/pad';

export type HardwareKeysProps = {
  /** Left out where there is no pad, or while a text field has the keyboard. */
  pad?: { onKey: (key: PadKey) => void; onEnter: () => void };
  onEscape: () => void;
};

// Something to delete, so that Backspace shows up as a change.
const RESTING_TEXT = ' ';

/**
 * React Native has no key events outside a text field, so an unseen one takes them.
 * It cannot see Escape, which Android itself turns into Back.
 */
export function HardwareKeys({ pad }: HardwareKeysProps) {
  if (!pad) return null;
  const { onKey, onEnter } = pad;
  return (
    <TextInput
      autoFocus
      aria-hidden
      caretHidden
      contextMenuHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      testID="hardware-keys"
      style={styles.unseen}
      value={RESTING_TEXT}
      onSubmitEditing={onEnter}
      onChangeText={(text) => {
        const key = text ? padKeyFor(text.trim().at(-1) ?? '') : 'delete';
        if (key) onKey(key);
      }}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
