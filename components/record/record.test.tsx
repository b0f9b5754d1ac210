import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet, DeviceEventEmitter } from 'react-native';

import * as habits from '@/lib/domain/habits';
import * as totals from '@/lib/domain/totals';
import { all, one, openApp, pickDay, resumeAt, shows, tap, wait } from '@/test/phone';
import { history, skipOn, TODAY } from '@/test/samples';

test('¥480 under Café is there after a restart', async () => {
  const { rows } = await openApp();
  await tap('record-open');
  expect(one('record-save')).toBeDisabled();
  await tap('pad-4', 'pad-8', 'pad-0', 'category-chip-cafe', 'record-save');
  expect(impactAsync).toHaveBeenCalledTimes(3);
  shows({ toast: /Saved ¥480 · Café/ });

  screen.unmount();
  await openApp('/', { rows, language: 'ja' });
  shows({
    'total-today': '¥480',
    'total-all': '¥480',
    'streak-current': '1',
    'latest-row': /カフェ/,
  });
});

test('on slow storage a double tap makes one record, confirmed only when stored', async () => {
  const storage = await openApp('/record?amount=480', { skips: [skipOn('2027-01-01', 1)] });
  storage.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 1000));
  fireEvent.press(one('record-save'));
  await tap('record-save');
  await wait(1500);
  expect(all('toast')).toHaveLength(0);
  await wait(3000);
  shows({ 'total-today': '¥480' });
  await tap('record-open', 'pad-4', 'pad-8', 'pad-0', 'record-save');
  await wait(4500);
  shows({ 'total-today': '¥960' });
});

test('a save that fails after the sheet was closed is still reported', async () => {
  const storage = await openApp('/record?amount=480');
  storage.beforeWrite = () => new Promise((_, reject) => setTimeout(reject, 500));
  await tap('record-save', 'record-close');
  await wait(1000);
  shows({ toast: /Couldn't save/, 'total-all': '¥0' });
});

test('a key press recomputes no total', async () => {
  await openApp('/record', { skips: history(10_000).map((skip) => ({ ...skip, amountYen: 100 })) });
  await wait(500);
  const spies = [
    ...['summariseMonth', 'summariseAll', 'summariseRange', 'tallyOn'].map((name) =>
      jest.spyOn(totals, name),
    ),
    jest.spyOn(habits, 'usualAmounts'),
  ];
  await tap('pad-4', 'pad-8');
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0, 0]);
  await tap('record-save');
  expect(spies[0]).toHaveBeenCalled();
  shows({ 'total-all': '¥1,000,048' });
});

test('the sheet makes room for the keyboard, and one tap saves the note', async () => {
  await openApp('/record?amount=480');
  await tap('record-note-open');
  expect(all('pad-1')).toHaveLength(0);
  const sheetLimit = () => {
    let view = one('record-save');
    while (StyleSheet.flatten(view.props.style)?.maxHeight === undefined) view = view.parent;
    return StyleSheet.flatten(view.props.style).maxHeight;
  };
  const before = sheetLimit();
  act(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { height: 260 },
    }),
  );
  expect(sheetLimit()).toBe(before - 260);
  fireEvent.changeText(one('record-note'), '歩いて帰った');
  await tap('record-save');
  await tap('tab-history');
  shows({ 'history-row': /歩いて帰った/ });
});

test('Back closes the sheet, and asks first when a note is typed', async () => {
  await openApp('/record?amount=480');
  await tap('record-note-open');
  fireEvent.changeText(one('record-note'), 'Walked');
  act(() => router.back());
  await wait();
  expect(screen).toHavePathname('/record');
  await tap('discard-confirm');
  expect(screen).toHavePathname('/');
  shows({ 'total-all': '¥0' });
});

test('a second link refills the sheet, but not over a typed note', async () => {
  await openApp('/record?amount=480');
  act(() => router.setParams({ amount: 100 }));
  await tap('record-note-open');
  shows({ 'record-amount': '¥100' });
  fireEvent.changeText(one('record-note'), 'Walked');
  act(() => router.setParams({ amount: 200 }));
  await tap('record-save');
  await tap('tab-history');
  shows({ 'history-row': /Walked.*¥100/ });
});

test('the system calendar backdates a record', async () => {
  await openApp('/record?amount=480', { skips: [skipOn(TODAY)] });
  expect((await pickDay('record-date', '2027-01-19')).maximumDate.getDate()).toBe(20);
  await tap('record-save');
  shows({ 'streak-current': '2', 'total-today': '¥480' });
});

test('a hardware keyboard types and saves without raising the on-screen one', async () => {
  await openApp('/record');
  const keys = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  expect(keys.props.showSoftInputOnFocus).toBe(false);
  for (const text of [' 4', ' 9', '', ' x', ' 8', ' +', ' 5', ' -', ' 1'])
    act(() => keys.props.onChangeText(text));
  act(() => keys.props.onSubmitEditing());
  await wait();
  shows({ 'total-all': '¥52' });
});

test('Home follows the day on resume', async () => {
  await openApp('/', { now: '2027-01-31T20:00:00', skips: [skipOn('2027-01-31')] });
  await resumeAt('2027-02-01T07:00:00');
  shows({ 'total-today': '¥0', 'total-month': '¥0', 'total-all': '¥480', 'streak-current': '1' });
});

test.each([
  [false, 0],
  [true, 1],
])('with a screen reader on: %s, %d toast is left after five seconds', async (on, left) => {
  await openApp('/record?amount=480');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(on);
  await tap('record-save');
  await wait(4800);
  expect(all('toast')).toHaveLength(1);
  await wait(400);
  expect(all('toast')).toHaveLength(left);
});
