import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { visibleLength } from '@/lib/domain/text';
import { selectingOnFocus } from '@/lib/platform/caret';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { HelperText } from './HelperText';
import { layout } from './layout';
import { Text } from './Text';
import { useRevealedOnSubmit } from './useRevealedOnSubmit';

type Props = Pick<
  TextInputProps,
  | 'testID'
  | 'placeholder'
  | 'autoFocus'
  | 'inputMode'
  | 'selectTextOnFocus'
  | 'submitBehavior'
  | 'onChange'
  | 'onChangeText'
  | 'onFocus'
  | 'onSubmitEditing'
> & {
  label: string;
  value: string;
  /** Shown as a counter. Typing is never cut short, which would break emoji and kana conversion. */
  limit?: number;
  error?: string | null | false;
  errorId?: string;
  /** Outside a card, where there is no edge to keep clear of. */
  flush?: boolean;
  /** Beside the text. */
  right?: ReactNode;
  /** Under the text. */
  children?: ReactNode;
};

/** The label stands above the value, where it can wrap. Paper's floating label would be cut. */
export function TextField({
  label,
  value,
  limit,
  error,
  errorId,
  flush,
  right,
  children,
  selectTextOnFocus,
  ...input
}: Props) {
  const { line, dark } = usePalette();
  const field = useRevealedOnSubmit(Boolean(error));
  const length = limit ? visibleLength(value.trim()) : 0;

  return (
    <View
      ref={field}
      collapsable={false}
      style={[layout.inset, styles.field, flush && styles.flush]}
    >
      <View style={layout.ends}>
        <Text variant="bodySmall" color="muted">
          {label}
        </Text>
        {limit !== undefined && (
          <Text
            variant="bodySmall"
            color={length > limit ? 'danger' : 'muted'}
            style={layout.digits}
          >
            {`${length}/${limit}`}
          </Text>
        )}
      </View>
      <View style={layout.tightRow}>
        <TextInput
          dense
          aria-label={label}
          autoComplete="off"
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          keyboardAppearance={dark ? 'dark' : 'light'}
          underlineColor={flush || right || children ? line : 'transparent'}
          {...input}
          {...(selectTextOnFocus && selectingOnFocus(input.onFocus))}
          value={value}
          error={Boolean(error)}
          style={[styles.input, value === '' && styles.empty]}
          contentStyle={styles.content}
        />
        {right}
      </View>
      <HelperText testID={errorId}>{error}</HelperText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 10 },
  flush: { paddingHorizontal: 0, paddingTop: 4, paddingBottom: 8 },
  empty: { fontWeight: '400' },
  input: {
    ...TYPOGRAPHY.titleMedium,
    flex: 1,
    minWidth: 0,
    marginTop: -4,
    paddingHorizontal: 0,
    backgroundColor: 'transparent',
  },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 0,
    paddingBottom: 0,
    // Keeps a browser from scrolling a focused field under a pinned answer.
    ...Platform.select<object>({ web: { scrollMarginTop: 200 } }),
  },
});
