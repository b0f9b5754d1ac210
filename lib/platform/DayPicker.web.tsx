import { useState, type CSSProperties, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDay, isWithin } from '@/lib/domain/days';

import type { DayPickerProps } from './DayPicker';
import { useGuardedPress } from './useGuardedPress';

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
  padding: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** Lays an unseen date input over its children. */
export function DayPicker({ day, range, label, testID, onPick, children }: DayPickerProps) {
  // Holds the half-typed dates that pass through a focused input.
  const [typing, setTyping] = useState<string | null>(null);
  // The input keeps the focus after a pick from its calendar, but the next digit is for the pad.
  const [calendar, setCalendar] = useState<'open' | 'picked' | null>(null);
  const showPicker = useGuardedPress((event: MouseEvent<HTMLInputElement>) => {
    setCalendar('open');
    event.currentTarget.showPicker();
  });
  return (
    <View style={typing !== null && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        min={range.from}
        max={range.to}
        value={typing ?? day ?? ''}
        style={cover}
        onClick={showPicker}
        onFocus={() => setTyping(day ?? '')}
        data-picked={calendar === 'picked' || undefined}
        onKeyDown={() => setCalendar(null)}
        onBlur={() => {
          setTyping(null);
          setCalendar(null);
        }}
        onChange={({ target: { value } }) => {
          setTyping(value);
          if (calendar) setCalendar('picked');
          onPick(isDay(value) && isWithin(value, range) ? value : null);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {
    borderRadius: 20,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: 'gray',
    outlineOffset: -1,
  },
});
