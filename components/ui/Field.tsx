import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { visibleLength } from '@/lib/domain/text';
import { TOUCH, TYPE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { layout } from './layout';
import { Remark } from './Remark';
import { Txt } from './Txt';

type Props = Omit<TextInputProps, 'value' | 'children'> & {
  label: string;
  value: string;
  /** Shown as a counter. Typing is never cut short, which would break emoji and kana conversion. */
  limit?: number;
  error?: string | null | false;
  errorId?: string;
  /** Outside a card, where there is no edge to keep clear of. */
  flush?: boolean;
  /** Beside the text. */
  trailing?: ReactNode;
  /** Under the text. */
  children?: ReactNode;
};

export function Field({
  label,
  value,
  limit,
  error,
  errorId,
  flush,
  trailing,
  children,
  ...input
}: Props) {
  const { text, muted, accent, danger, line, dark } = usePalette();
  const [focused, setFocused] = useState(false);
  const length = limit ? visibleLength(value.trim()) : 0;
  return (
    <View style={[layout.inset, styles.field, flush && styles.flush]}>
      <View style={layout.ends}>
        <Txt kind="detail" ink="muted">
          {label}
        </Txt>
        {limit !== undefined && (
          <Txt
            kind="detail"
            ink={length > limit ? 'danger' : 'muted'}
            style={layout.digits}
          >{`${length}/${limit}`}</Txt>
        )}
      </View>
      <View style={layout.tightRow}>
        <TextInput
          aria-label={label}
          autoComplete="off"
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={muted}
          {...input}
          value={value}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            value === '' && styles.empty,
            { color: text, borderColor: error ? danger : focused ? accent : line },
          ]}
        />
        {trailing}
      </View>
      <Remark testID={errorId}>{error}</Remark>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 10 },
  flush: { paddingHorizontal: 0, paddingTop: 4, paddingBottom: 8 },
  empty: { fontWeight: '400' },
  input: {
    ...TYPE.heading,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    marginTop: -4,
    padding: 0,
    borderBottomWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Keeps a browser from scrolling a focused field under a pinned answer.
    ...Platform.select<object>({ web: { scrollMarginTop: 200 } }),
  },
});
