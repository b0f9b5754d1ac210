import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { dayOfDate, noonOf, type Day, type DayRange } from '@/lib/domain/days';
import { usePalette } from '@/lib/theme/usePalette';

export type DayPickerProps = {
  day: Day;
  range: DayRange;
  label: string;
  doneLabel: string;
  testID: string;
  onPick: (day: Day) => void;
  children: ReactNode;
};

/** Makes its children open the system's calendar. */
export function DayPicker({
  day,
  range,
  label,
  doneLabel,
  testID,
  onPick,
  children,
}: DayPickerProps) {
  const palette = usePalette();
  const [shownDay, setShownDay] = useState<Day | null>(null);
  const limits = { minimumDate: noonOf(range.from), maximumDate: noonOf(range.to) };

  function open() {
    if (Platform.OS !== 'android') return setShownDay(day);
    DateTimePickerAndroid.open({
      ...limits,
      value: noonOf(day),
      onValueChange: (_, date) => onPick(dayOfDate(date)),
    });
  }

  function close() {
    setShownDay(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        testID={testID}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {shownDay && (
        <Modal transparent animationType="fade" onRequestClose={close}>
          <View
            style={[styles.centre, { backgroundColor: palette.scrim }]}
            onAccessibilityEscape={close}
          >
            <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={close} />
            <View style={[styles.card, { backgroundColor: palette.card }]}>
              <DateTimePicker
                {...limits}
                testID="calendar"
                display="inline"
                accentColor={palette.accent}
                value={noonOf(shownDay)}
                onValueChange={(_, date) => setShownDay(dayOfDate(date))}
              />
              <Pressable
                role="button"
                style={({ pressed }) => [styles.done, pressed && styles.pressed]}
                onPress={() => {
                  onPick(shownDay);
                  close();
                }}
              >
                <Text style={[styles.doneLabel, { color: palette.accent }]}>{doneLabel}</Text>
              </Pressable>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 20, overflow: 'hidden' },
  done: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  doneLabel: { fontSize: 16, fontWeight: '600' },
});
