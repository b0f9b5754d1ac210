import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useLocales } from 'expo-localization';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { fakeStorage } from './fakeStorage';
import { storedRows, TODAY } from './samples';
import { launch } from './storeKit';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Home draws in stages, a frame or two apart. */
export async function settle() {
  for (let stage = 0; stage < 9; stage++) await wait(40);
}

/** Opens the real routes under the running phone preset, on that phone's fake storage. */
export async function openApp(
  path = '/',
  { now = `${TODAY}T12:00:00`, language = 'en', rows, ...data } = {},
) {
  const storage = fakeStorage(
    process.env.EXPO_OS,
    rows ?? (Object.keys(data).length ? await storedRows(data) : undefined),
  );
  Object.assign(AsyncStorage, storage);
  jest.clearAllMocks();
  useLocales.mockReturnValue([{ languageCode: language }]);
  jest.useFakeTimers({ now: new Date(now) });
  renderRouter('./app', { initialUrl: path });
  await settle();
  return storage;
}

export const all = (id) => screen.queryAllByTestId(id);
export const one = (id) => screen.getAllByTestId(id)[0];

export async function tap(...ids) {
  for (const id of ids) {
    // A sheet's backdrop is hidden from screen readers, but not from a finger.
    fireEvent.press(
      id === 'sheet-backdrop' ? screen.getByTestId(id, { includeHiddenElements: true }) : one(id),
    );
    await wait();
  }
}

export function shows(texts) {
  for (const [id, text] of Object.entries(texts)) expect(one(id)).toHaveTextContent(text);
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener(state),
    ),
  );
  await wait();
}

export async function resumeAt(now) {
  jest.setSystemTime(new Date(now));
  await setAppState('active');
}

/** Taps one spot in quick succession, with each of these controls under the finger in turn. */
export async function tapAt(pageX, pageY, ...ids) {
  for (const id of ids) {
    fireEvent.press(one(id), { timeStamp: Date.now(), nativeEvent: { pageX, pageY } });
    await wait(150);
  }
}

export async function type(id, text) {
  fireEvent.changeText(one(id), text);
  await wait(100);
}

/** Picks a day in the system's calendar, and resolves to what that calendar was given. */
export async function pickDay(id, day) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await tap(id);
  const calendar =
    Platform.OS === 'android'
      ? open.mock.calls.at(-1)[0]
      : screen.UNSAFE_getByProps({ display: 'inline' }).props;
  act(() => calendar.onValueChange({}, new Date(`${day}T23:30:00`)));
  await wait();
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  await wait();
  return calendar;
}

export const storedHead = (rows) => JSON.parse(rows.get('savings:head'));

export async function storedSkips(rows) {
  const [app] = await Promise.all([launch({ storage: fakeStorage('android', rows) }), wait(0)]);
  return app.skips();
}
