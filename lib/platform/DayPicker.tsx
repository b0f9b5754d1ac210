import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, Modal, Portal } from 'react-native-paper';

import { dayOfDate, noonOf, type Day, type DayRange } from '@/lib/domain/days';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { launchZone } from './clock';
import { useGuardedPress } from './useGuardedPress';

export type DayPickerProps = {
  /** Null while no day is chosen. */
  day: Day | null;
  range: DayRange;
  label: string;
  doneLabel: string;
  testID: string;
  /** Null for a typed date that is unfinished or out of range. */
  onPick: (day: Day | null) => void;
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
  const shared = {
    minimumDate: noonOf(range.from),
    maximumDate: noonOf(range.to),
    timeZoneName: launchZone,
  };
  const close = () => setShownDay(null);

  const open = useGuardedPress(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setShownDay(day ?? range.from);
    DateTimePickerAndroid.open({
      ...shared,
      value: noonOf(day ?? range.from),
      onValueChange: (_, date) => onPick(dayOfDate(date)),
    });
  });
  const cancel = useGuardedPress(close);
  const finish = useGuardedPress(() => {
    onPick(shownDay);
    close();
  });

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
        <Portal>
          <Modal
            visible
            dismissable={false}
            overlayAccessibilityLabel={label}
            onDismiss={close}
            contentContainerStyle={styles.center}
          >
            <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={cancel} />
            <View style={[styles.card, { backgroundColor: palette.card }]}>
              <DateTimePicker
                {...shared}
                testID="calendar"
                display="inline"
                accentColor={palette.accent}
                value={noonOf(shownDay)}
                onValueChange={(_, date) => setShownDay(dayOfDate(date))}
              />
              <Button contentStyle={styles.done} onPress={finish}>
                {doneLabel}
              </Button>
            </View>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  center: { flex: 1, alignItems: 'center' },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  done: { minHeight: 48 },
});
